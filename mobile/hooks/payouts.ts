import type { Leaver, PaymentRun, Payout, PayoutList, RunDetail } from '@lanyard/core/api/payouts';
import { usePages, type Paged } from './server';

// Lists of who is owed what stay off the device's storage.
const UNSTORED = { stored: false };

export function useWaitingPayouts(): Paged<Payout, PayoutList> {
  return usePages('listPayouts', {}, UNSTORED);
}

export function useLeaversOwed(): Paged<Leaver> {
  return usePages('listLeaversOwed', {}, UNSTORED);
}

export function usePaymentRuns(): Paged<PaymentRun> {
  return usePages('listPaymentRuns', {});
}

export function usePaymentRun(id: string): Paged<Payout, RunDetail> {
  return usePages('getPaymentRun', { params: { id } }, UNSTORED);
}
