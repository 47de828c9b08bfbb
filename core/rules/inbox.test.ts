import { expect, test } from 'vitest';
import { sayWait, typesDecidedBy } from './inbox';

test('a wait is a time until midnight, and days from then on', () => {
  const submittedAt = '2027-02-01T23:59:00+08:00';
  expect(['2027-02-01', '2027-02-02', '2027-03-01'].map((today) => sayWait(submittedAt, today))).toEqual([
    'Since 23:59',
    'Waiting 1 day',
    'Waiting 28 days',
  ]);
});

test('finance decides withdrawals, an approver every other kind, and an administrator none', () => {
  expect(typesDecidedBy({ roles: ['finance'] })).toEqual(['withdrawal']);
  expect(typesDecidedBy({ roles: ['approver'] })).toEqual([
    'claim',
    'leave',
    'overtime',
    'medical',
    'correction',
  ]);
  expect(typesDecidedBy({ roles: ['staff', 'admin'] })).toEqual([]);
});
