import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { about, fundWallet } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

async function leaverOwed(company, team, amount, fields = {}) {
  const staff = await company.hire({ managerId: team.manager.id, ...fields });
  await fundWallet({ ...team, staff }, amount);
  await company.db.updateTable('users').set({ active: false }).where('id', '=', staff.id).execute();
  return { params: { id: staff.id } };
}

test('finance withdraws a leaver’s whole balance once, also under the minimum', async ({ company, team }) => {
  const leaver = await leaverOwed(company, team, '3.20');
  const raise = () => team.finance.send('raiseFinalWithdrawal', leaver);
  expect(await statusesOf([raise(), raise()])).toEqual([200, 409]);

  const { items } = await team.finance.call('listPayouts');
  expect(items).toMatchObject([{ userId: leaver.params.id, amount: '3.20' }]);
  expect((await team.finance.call('payRequest', about(items[0]))).status).toBe('paid');
  expect((await team.finance.call('listLeaversOwed')).items).toEqual([]);
});

test('a final withdrawal needs finance, a leaver and a bank account', async ({ company, team }) => {
  await fundWallet(team, '50');
  const unbanked = await leaverOwed(company, team, '50', { bankLast4: null });
  const codeOf = async (person, input) => (await person.refusal('raiseFinalWithdrawal', input)).code;

  expect(await codeOf(team.manager, unbanked)).toBe('forbidden');
  expect(await codeOf(team.finance, unbanked)).toBe('no_bank_account');
  expect(await codeOf(team.finance, { params: { id: team.staff.id } })).toBe('not_a_leaver');
  expect(await codeOf(team.finance, { params: { id: crypto.randomUUID() } })).toBe('not_found');
});

test('leavers who are owed money are listed by name, a page at a time', async ({ company, team }) => {
  await fundWallet(team, '50');
  await leaverOwed(company, team, '2', { displayName: 'Leaver B' });
  await leaverOwed(company, team, '1', { displayName: 'Leaver A' });

  const first = await team.finance.call('listLeaversOwed', { query: { limit: 1 } });
  const second = await team.finance.call('listLeaversOwed', {
    query: { limit: 1, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ available }) => available)).toEqual(['1.00', '2.00']);
  expect(second.nextCursor).toBeNull();
});
