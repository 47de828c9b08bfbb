import { expect, test } from 'vitest';
import { monthEnd, sayMonth, shiftMonth, weeksOf } from './months';

test('a month is laid out in whole weeks from Monday', () => {
  expect(weeksOf('2027-02-14').flat()).toHaveLength(28);
  const august = weeksOf('2027-08-14');
  expect(august).toHaveLength(6);
  expect(august[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(august[5]).toEqual(['2027-08-30', '2027-08-31', null, null, null, null, null]);
});

test('months follow each other past a short month and the end of a year', () => {
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-01');
  expect(sayMonth(shiftMonth('2027-01-31', -1))).toBe('December 2026');
  expect([monthEnd('2027-02-01'), monthEnd('2028-02-01')]).toEqual(['2027-02-28', '2028-02-29']);
});
