import { historyOf, on, test } from '@lanyard/test/server/administration';
import { addLead } from '@lanyard/test/server/leads';
import { about, fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('the preview shows reports, waiting requests, the wallet and the number of leads', async ({
  admin,
  team,
}) => {
  const { staff, manager } = team;
  await fundWallet(team, '30.30');
  await submitClaim(staff);
  await addLead(staff);
  expect(await admin.call('getLooseEnds', on(staff))).toEqual({
    reports: [],
    toDecide: 0,
    ownWaiting: 1,
    walletAvailable: '30.30',
    leads: 1,
  });
  expect(await admin.call('getLooseEnds', on(manager))).toMatchObject({
    reports: [{ displayName: 'Site Worker' }],
    toDecide: 1,
    leads: 0,
  });
});

test('reports, their waiting requests and leads pass to a successor', async ({
  company,
  admin,
  team: { staff, manager },
}) => {
  const heir = await company.hire({ displayName: 'Next Manager' });
  const [claim, lead] = [await submitClaim(staff), await addLead(manager)];
  await admin.call('deactivateUser', on(manager, { reportsTo: heir.id, leadsTo: heir.id }));

  expect(await manager.refusal('getMe')).toMatchObject({ status: 401 });
  expect(await heir.call('approveRequest', about(claim))).toMatchObject({ status: 'approved' });
  expect((await heir.call('listLeads')).items).toMatchObject([{ id: lead.id }]);
  expect(await historyOf(admin, manager)).toContainEqual(['leads', null, '1 lead to Next Manager']);
  expect(await historyOf(admin, staff)).toEqual([['manager', 'Line Manager', 'Next Manager']]);
});

test('a successor from the team reports to the leaver’s own manager', async ({
  company,
  admin,
  team: { staff, manager, finance },
}) => {
  const colleague = await company.hire({ managerId: manager.id });
  await admin.call('updateUser', on(manager, { managerId: finance.id, active: false }));
  await admin.call('deactivateUser', on(manager, { reportsTo: staff.id }));
  expect(await staff.call('getMe')).toMatchObject({ managerId: finance.id, roles: ['staff', 'approver'] });
  expect(await colleague.call('getMe')).toMatchObject({ managerId: staff.id });
});

test('nothing happens unless the successor is someone else who is active', async ({
  company,
  admin,
  team: { manager },
}) => {
  for (const leadsTo of [manager.id, crypto.randomUUID(), (await company.hire({ active: false })).id]) {
    expect((await admin.refusal('deactivateUser', on(manager, { leadsTo }))).fields).toHaveProperty(
      'leadsTo',
    );
  }
  expect((await manager.send('getMe')).status).toBe(200);
});
