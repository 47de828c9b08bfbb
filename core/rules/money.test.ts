import { expect, test } from 'vitest';
import { readAmount, toCents, toMoney } from './money';

test.each([
  ['12,50', '12.50'],
  ['12.5', '12.50'],
  [' 007 ', '7.00'],
  ['.5', '0.50'],
  ['１２．５', '12.50'],
  ['1,234.50', '1234.50'],
  ['1.234,5', '1234.50'],
  ['1 234', '1234.00'],
  ['9999999999.99', '9999999999.99'],
])('%j reads as %s', (typed, amount) => {
  expect(readAmount(typed)).toEqual({ amount });
});

test.each([
  ['1,234', 'at most two decimals'],
  ['12.345', 'at most two decimals'],
  ['-5', 'cannot be negative'],
  ['1e3', 'digits only'],
  ['1,23,4', 'digits only'],
  ['.', 'digits only'],
  ['', 'Enter an amount'],
  ['10000000000', 'too large'],
])('%j is refused with the reason', (typed, reason) => {
  expect(readAmount(typed).problem).toContain(reason);
});

test('sums in cents are exact', () => {
  expect(toMoney(toCents('10.10') + toCents('20.20'))).toBe('30.30');
  expect(toMoney(toCents('9999999999.99') - 1)).toBe('9999999999.98');
});
