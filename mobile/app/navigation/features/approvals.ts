import { DECIDERS, type Target } from '@lanyard/core/api/requests';
import type { InboxFilter } from '@/hooks/approvals';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Approvals: undefined;
    /** With `inbox`, deciding it opens the next that waits there. */
    Request: Target & { inbox?: InboxFilter };
  }
}

export const approvals: Feature = {
  screens: {
    Approvals: { path: 'approvals', title: 'Approvals', roles: DECIDERS },
    Request: { path: 'requests/:targetType/:id', title: 'Request' },
  },
  tiles: [
    {
      section: 'Team',
      label: 'Approvals',
      screen: 'Approvals',
      emblem: { icon: 'checkmark-done-circle', hue: 'green' },
      count: ({ toDecide }) => toDecide,
    },
  ],
};
