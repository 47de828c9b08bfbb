import { expect, test } from 'vitest';
import { checkClaim } from './claims';

const codeFor = (amount, claimMaxPerItem = '500.00') =>
  checkClaim(
    { amount, category: 'meals', expenseDate: '2027-03-01', photoCount: 1 },
    { claimMaxPerItem },
    '2027-03-01',
  )?.code;

test('an amount is above 0 and at most the limit', () => {
  expect(['0.00', '0.01', '500.00', '500.01'].map((amount) => codeFor(amount))).toEqual([
    'amount_needed',
    undefined,
    undefined,
    'over_limit',
  ]);
});

test('a limit that was never set is named as the cause', () => {
  expect(codeFor('1.00', '0.00')).toBe('limit_unset');
});
