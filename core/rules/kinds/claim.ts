import { claim, type Claim } from '../../api/claims';
import { CATEGORY_NAMES } from '../claims';
import { checkPending } from '../statuses';
import { sayDay, sayMoney } from '../wording';
import type { Kind, Summary } from './kind';

function summary({ category, expenseDate, amount, currency }: Claim): Summary {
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
  summary,
  facts: (request) => [
    { topic: 'money', label: 'Amount', value: summary(request).figure },
    { topic: 'type', label: 'Category', value: request.category ? CATEGORY_NAMES[request.category] : '' },
    { topic: 'date', label: 'Expense date', value: summary(request).when },
    { topic: 'note', label: 'Description', value: request.description },
  ],
  pin: ({ lat, lng, accuracyM, mocked }) =>
    lat === null || lng === null ? null : { lat, lng, accuracyM, mocked },
  decider: 'manager',
  onceApproved: 'finance-sees',
  takeBack: { label: 'Withdraw to draft', to: 'draft', check: checkPending },
};
