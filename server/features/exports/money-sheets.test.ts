import { exported } from '@lanyard/test/server/csv';
import { test } from '@lanyard/test/server/fixtures';
import { about, draftClaim, fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const JANUARY = ['2027-01-01', '2027-01-31'] as const;
const FEBRUARY = ['2027-02-01', '2027-02-28'] as const;

test('wallets reconcile to the cent across the company’s midnight, and agree with claims and payouts', async ({
  company,
  team,
}) => {
  const { staff, finance } = team;
  const withdraw = (amount) => staff.call('requestWithdrawal', { body: { amount } });
  await company.travelTo('2027-01-31T23:59:59+08:00');
  await fundWallet(team, '100.10');
  await finance.call('payRequest', about(await withdraw('20.20')));
  const waiting = await withdraw('30.30');
  await company.travelTo('2027-02-01T00:00:00+08:00');
  const claim = await fundWallet(team, '0.07');
  await finance.call('payRequest', about(waiting, 'GIRO 7'));
  await finance.call('rejectRequest', about(await withdraw('11'), 'Account closed'));

  expect(await exported(finance, 'wallets', ...JANUARY)).toMatchObject([
    { Opening: '0.00', Credits: '100.10', Paid: '20.20', Closing: '79.90', 'With finance': '30.30' },
  ]);
  expect(await exported(finance, 'wallets', ...FEBRUARY)).toMatchObject([
    { Opening: '79.90', Credits: '0.07', Paid: '30.30', Closing: '49.67', 'With finance': '0.00' },
  ]);
  expect(await exported(finance, 'claims', ...FEBRUARY)).toMatchObject([
    { 'Record id': claim.id, Amount: '0.07', 'Decision date': '2027-02-01', 'Decided by': 'Line Manager' },
  ]);
  expect(await exported(finance, 'payouts', ...FEBRUARY)).toMatchObject([
    { 'Record id': waiting.id, Amount: '30.30', Reference: 'GIRO 7', 'Paid at': '2027-02-01 00:00' },
  ]);
});

test('a wallet is listed while it holds money or moves, and not once it stands empty', async ({
  company,
  team,
}) => {
  await fundWallet(team, '50');
  await company.travelTo('2027-04-01T09:00:00+08:00');
  await team.finance.call(
    'payRequest',
    about(await team.staff.call('requestWithdrawal', { body: { amount: '50' } })),
  );

  const closing = async (day) =>
    (await exported(team.finance, 'wallets', day, day)).map((row) => row.Closing);
  expect(await closing('2027-01-31')).toEqual([]);
  expect(await closing('2027-03-01')).toEqual(['50.00']);
  expect(await closing('2027-04-01')).toEqual(['0.00']);
  expect(await closing('2027-04-02')).toEqual([]);
});

test('drafts, pending claims and rejected claims stay out', async ({ team }) => {
  await draftClaim(team.staff);
  await submitClaim(team.staff);
  await team.manager.call('rejectRequest', about(await submitClaim(team.staff), 'No receipt'));
  expect(await exported(team.finance, 'claims', ...FEBRUARY)).toEqual([]);
});
