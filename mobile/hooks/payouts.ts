import type {
  Leaver,
  PaymentRun,
  Payout,
  PayoutList,
  RunDetail,
  WaitingPayout,
} from '@lanyard/core/api/payouts';
import { MEMORY_ONLY, usePages, type Paged } from './server';

export function useWaitingPayouts(): Paged<WaitingPayout, PayoutList> {
  return usePages('listPayouts', {}, MEMORY_ONLY);
}

export function useLeaversOwed(): Paged<Leaver> {
  return usePages('listLeaversOwed', {}, MEMORY_ONLY);
}

export function usePaymentRuns(): Paged<PaymentRun> {
  return usePages('listPaymentRuns', {});
}

/** Not cached: a stale `exportedAt` would skip the warning against exporting a run twice. */
export function usePaymentRun(id: string): Paged<Payout, RunDetail> {
  return usePages('getPaymentRun', { params: { id } }, { stored: false });
}
