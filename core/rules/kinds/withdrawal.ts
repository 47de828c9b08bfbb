import { withdrawal, type Withdrawal } from '../../api/wallet';
import { dayOf } from '../calendar';
import { sayBank, sayDay, sayMoney } from '../wording';
import type { Kind } from './kind';

export const withdrawalKind: Kind<Withdrawal> = {
  schema: withdrawal,
  name: 'Withdrawal',
  plural: 'Withdrawals',
  summary: ({ amount, createdAt }, currency) => ({
    title: 'Withdrawal',
    when: sayDay(dayOf(createdAt)),
    figure: sayMoney(amount, currency),
  }),
  facts: ({ amount, bankLast4 }, currency) => [
    { topic: 'money', label: 'Amount', value: sayMoney(amount, currency) },
    { topic: 'bank', label: 'To bank account', value: sayBank(bankLast4) },
  ],
  decider: 'finance',
};
