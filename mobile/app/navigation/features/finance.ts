import { FINANCE } from '@lanyard/core/api/route';
import { EXPORTERS } from '@lanyard/core/rules/exports';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Payouts: { tab?: 'waiting' | 'runs' | 'leavers' } | undefined;
    PaymentRun: { id: string };
    Exports: undefined;
  }
}

export const finance: Feature = {
  screens: {
    Payouts: { path: 'payouts', title: 'Payouts', roles: FINANCE },
    PaymentRun: { path: 'payouts/runs/:id', title: 'Payment run', roles: FINANCE },
    Exports: { path: 'exports', title: 'Exports', roles: EXPORTERS },
  },
  tiles: [
    { section: 'Company', label: 'Payouts', screen: 'Payouts', emblem: { icon: 'cash', hue: 'green' } },
    { section: 'Company', label: 'Exports', screen: 'Exports', emblem: { icon: 'download', hue: 'blue' } },
  ],
};
