import type { Wallet, WalletEntry } from '@lanyard/core/api/wallet';
import { useAnswer, usePages, type Loadable, type Paged } from './server';

export function useWallet(): Loadable<Wallet> {
  return useAnswer('getWallet', {});
}

export function useWalletEntries(): Paged<WalletEntry> {
  return usePages('listWalletEntries', {});
}
