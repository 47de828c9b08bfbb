import { test } from '@lanyard/test/server/fixtures';
import { leaveOffice, medicalBill } from '@lanyard/test/server/leave-steps';
import { about, fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

/** One request of each of the five kinds, a second apart, with the medical one last. */
async function fileEveryKind(company, { leave }, { staff, manager }) {
  await fundWallet({ staff, manager }, '50');
  for (const file of [
    () => staff.call('requestLeave', leave('2027-02-08')),
    () => staff.call('requestWithdrawal', { body: { amount: '50' } }),
    () => submitClaim(staff),
    () =>
      staff.call('requestOvertime', { body: { date: '2027-01-29', startTime: '18:00', endTime: '20:00' } }),
    async () => staff.call('requestMedical', await medicalBill(staff, '300')),
  ]) {
    company.wait(1000);
    await file();
  }
}

async function kindsFor(person, query = {}) {
  return (await person.call('listApprovals', { query })).items.map(({ targetType }) => targetType);
}

test('medical comes first and the rest oldest first, page after page and within one kind', async ({
  company,
}) => {
  const manager = await company.hire({ roles: ['approver', 'finance'] });
  const staff = await company.hire({ managerId: manager.id });
  const office = await leaveOffice(company);
  await office.grant(5);
  await fileEveryKind(company, office, { staff, manager });

  expect(await kindsFor(manager)).toEqual(['medical', 'leave', 'withdrawal', 'claim', 'overtime']);
  const { nextCursor } = await manager.call('listApprovals', { query: { limit: 1 } });
  expect(await kindsFor(manager, { cursor: nextCursor, limit: 2 })).toEqual(['leave', 'withdrawal']);
  expect(await kindsFor(manager, { targetType: 'overtime' })).toEqual(['overtime']);
});

test('the inbox is one query, whether it is empty, short or long', async ({ company, team: { manager } }) => {
  const reports = await Promise.all(Array.from({ length: 6 }, () => company.hire({ managerId: manager.id })));
  const office = await leaveOffice(company);
  await office.grant(5);

  let queries = 0;
  company.services.db = company.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queries++;
      return result;
    },
  });
  async function queriesOf(route) {
    const before = queries;
    await manager.call(route);
    return queries - before;
  }
  async function readInbox() {
    const { items } = await manager.call('listApprovals');
    // getMe costs what every call does: the look-up of the session.
    return { rows: items.length, queries: (await queriesOf('listApprovals')) - (await queriesOf('getMe')) };
  }

  expect(await readInbox()).toEqual({ rows: 0, queries: 1 });
  for (const [index, staff] of reports.entries()) {
    await fileEveryKind(company, office, { staff, manager });
    expect(await readInbox()).toEqual({ rows: 4 * (index + 1), queries: 1 });
  }
});

test('what I have decided lists my own decisions, the latest first, also after the team has moved', async ({
  company,
  team,
}) => {
  const { staff, manager, finance } = team;
  const older = await submitClaim(staff, { amount: '1' });
  await fundWallet(team, '20');
  company.wait(1000);
  await manager.call('rejectRequest', about(older, 'No'));
  await submitClaim(staff);
  await finance.call('payRequest', about(await staff.call('requestWithdrawal', { body: { amount: '20' } })));
  await company.db.updateTable('users').set({ managerId: null }).where('id', '=', staff.id).execute();

  const decided = (person, query = {}) => person.call('listDecided', { query });
  const first = await decided(manager, { limit: 1 });
  expect(first.items).toMatchObject([{ status: 'rejected', decidedAt: '2027-02-01T09:00:01+08:00' }]);
  expect(await decided(manager, { cursor: first.nextCursor })).toMatchObject({
    items: [{ status: 'approved', requesterName: 'Site Worker' }],
    nextCursor: null,
  });
  expect((await decided(manager, { targetType: 'leave' })).items).toEqual([]);
  expect((await decided(finance)).items).toMatchObject([{ status: 'paid' }]);
  expect((await staff.refusal('listDecided')).status).toBe(403);
});

test('a withdrawal leaves finance’s inbox when a payment run takes it', async ({ team }) => {
  await fundWallet(team, '20');
  await team.staff.call('requestWithdrawal', { body: { amount: '20' } });
  expect(await kindsFor(team.finance)).toEqual(['withdrawal']);

  await team.finance.call('startPaymentRun');
  expect(await kindsFor(team.finance)).toEqual([]);
  expect((await team.finance.call('getHome')).toDecide).toBe(0);
});
