import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/common/Notice';
import type { ClaimForm } from '@/hooks/claims';
import { useDuplicateOf } from '@/hooks/duplicate-claim';

/** Warns of a claim that this one may repeat. It never blocks: two equal fares on one day do happen. */
export function DuplicateNotice({ id, form }: { id: string; form: ClaimForm }): ReactElement | null {
  const [amount, expenseDate] = useWatch({ control: form.control, name: ['amount', 'expenseDate'] });
  const other = useDuplicateOf({ id, amount, expenseDate });
  const message =
    other &&
    `You already have a claim of this date and amount, which is ${other.status}. Submit this one only if it is a separate expense.`;
  return message ? <Notice tone="pending" message={message} /> : null;
}
