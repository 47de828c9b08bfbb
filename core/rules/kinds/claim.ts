import { claim, type Claim } from '../../api/claims';
import { CATEGORY_NAMES } from '../claims';
import { checkPending } from '../statuses';
import { sayDay, sayMoney } from '../wording';
import type { Kind, Summary } from './kind';

export function claimSummary({
  category,
  expenseDate,
  amount,
  currency,
}: Pick<Claim, 'category' | 'expenseDate' | 'amount' | 'currency'>): Summary {
  return {
    title: category ? `${CATEGORY_NAMES[category]} claim` : 'Claim',
    when: expenseDate ? sayDay(expenseDate) : 'No date yet',
    figure: amount ? sayMoney(amount, currency) : 'No amount',
  };
}

export const claimKind: Kind<Claim> = {
  schema: claim,
  name: 'Claim',
  plural: 'Claims',
  summary: claimSummary,
  getNote: ({ description }) => description,
  facts: (request) => [
    { topic: 'money', label: 'Amount', value: claimSummary(request).figure },
    { topic: 'type', label: 'Category', value: request.category ? CATEGORY_NAMES[request.category] : '' },
    { topic: 'date', label: 'Expense date', value: claimSummary(request).when },
    { topic: 'note', label: 'Description', value: request.description },
  ],
  pin: ({ lat, lng, accuracyM, mocked }) =>
    lat === null || lng === null ? null : { lat, lng, accuracyM, mocked },
  decider: 'manager',
  onceApproved: 'finance-sees',
  takeBack: { label: 'Withdraw to draft', to: 'draft', check: checkPending },
};
