import { KIND_LOOKS } from '@/components/requests/kinds';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Wallet: undefined;
    Withdraw: undefined;
  }
}

export const wallet: Feature = {
  screens: {
    Wallet: { path: 'wallet', title: 'Wallet' },
    Withdraw: { path: 'wallet/withdraw', title: 'Withdraw' },
  },
  tiles: [{ section: 'My work', label: 'Wallet', screen: 'Wallet', emblem: KIND_LOOKS.withdrawal.emblem }],
};
