import { expect, test } from 'vitest';
import { checkWithdrawal } from './wallet';

const wallet = { available: '120.00', bankLast4: '1234', minWithdrawal: '10.00' };

test('a withdrawal lies between the minimum and the balance', () => {
  const codes = ['0.00', '9.99', '10.00', '120.00', '120.01'].map(
    (amount) => checkWithdrawal(amount, wallet)?.code,
  );
  expect(codes).toEqual(['amount_needed', 'under_minimum', undefined, undefined, 'over_balance']);
});

test('a withdrawal needs a bank account', () => {
  expect(checkWithdrawal('50.00', { ...wallet, bankLast4: null }).code).toBe('no_bank_account');
});
