import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { about, fundWallet } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const available = async (person) => (await person.call('getWallet')).available;

test('credits of 10.10 and 20.20 pay a withdrawal of 30.30 exactly', async ({ team }) => {
  await fundWallet(team, '10.10');
  await fundWallet(team, '20.20');
  const refusal = await team.staff.refusal('requestWithdrawal', { body: { amount: '30.31' } });
  expect(refusal.message).toBe('Amount exceeds available balance of 30.30');
  await team.staff.call('requestWithdrawal', { body: { amount: '30.30' } });
  expect(await team.staff.call('getWallet')).toMatchObject({ available: '0.00', pending: '30.30' });
});

test('of two withdrawals of 100 at once from 120, one passes', async ({ team }) => {
  await fundWallet(team, '120');
  const withdraw = () => team.staff.send('requestWithdrawal', { body: { amount: '100' } });
  expect(await statusesOf([withdraw(), withdraw()])).toEqual([200, 422]);
  expect(await available(team.staff)).toBe('20.00');
});

test('the same Idempotency-Key gives the first answer and no second withdrawal', async ({ team }) => {
  await fundWallet(team, '120');
  const withdraw = () =>
    team.staff.call('requestWithdrawal', { body: { amount: '50' }, headers: { 'idempotency-key': 'k' } });
  const [first, ...repeats] = await Promise.all([withdraw(), withdraw(), withdraw()]);
  expect(repeats).toEqual([first, first]);
  expect(await available(team.staff)).toBe('70.00');
});

test('a rejected withdrawal releases its amount', async ({ team }) => {
  await fundWallet(team, '120');
  const withdrawal = await team.staff.call('requestWithdrawal', { body: { amount: '100' } });
  await team.finance.call('rejectRequest', about(withdrawal, 'Account closed'));
  expect(await available(team.staff)).toBe('120.00');
});

test('a withdrawal paid twice at once is paid once, and keeps its bank digits', async ({ company, team }) => {
  await fundWallet(team, '120');
  const withdrawal = await team.staff.call('requestWithdrawal', { body: { amount: '100' } });
  const pay = () => team.finance.send('payRequest', about(withdrawal));
  expect(await statusesOf([pay(), pay()])).toEqual([200, 409]);

  await company.db.updateTable('users').set({ bankLast4: '9876' }).execute();
  expect((await team.staff.call('listWalletEntries')).items).toMatchObject([
    { type: 'withdrawal', status: 'paid', amount: '100.00', bankLast4: '1234' },
    { type: 'credit', status: 'posted', amount: '120.00' },
  ]);
});

test('only finance decides a withdrawal, and never its own', async ({ company, team }) => {
  const officer = await company.hire({ roles: ['finance'], managerId: team.manager.id });
  await fundWallet({ ...team, staff: officer }, '50');
  const withdrawal = await officer.call('requestWithdrawal', { body: { amount: '50' } });

  expect((await officer.call('listApprovals')).items).toEqual([]);
  expect((await team.manager.call('listApprovals')).items).toEqual([]);
  expect((await officer.refusal('payRequest', about(withdrawal))).status).toBe(403);
  expect((await team.manager.refusal('rejectRequest', about(withdrawal, 'No'))).status).toBe(403);
  expect((await team.finance.call('listApprovals')).items).toMatchObject([{ targetId: withdrawal.id }]);
});
