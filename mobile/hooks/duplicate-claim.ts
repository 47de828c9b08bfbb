import type { Claim } from '@lanyard/core/api/claims';
import { day, typedMoney } from '@lanyard/core/api/fields';
import type { LocalDraft } from '@/stores/drafts';
import { useAnswer } from './server';

/** My other claim of this date and amount. The date's claims are read once, so typing an amount calls nothing. */
export function useDuplicateOf({
  id,
  amount,
  expenseDate,
}: Pick<LocalDraft, 'id' | 'amount' | 'expenseDate'>): Pick<Claim, 'status'> | undefined {
  const { data } = useAnswer(
    'listClaimedOn',
    { params: { expenseDate } },
    { enabled: day.safeParse(expenseDate).success, stored: false },
  );
  const typed = typedMoney.safeParse(amount).data;
  return data?.items.find((other) => other.id !== id && other.amount === typed);
}
