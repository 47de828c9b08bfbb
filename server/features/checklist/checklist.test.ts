import { on, test } from '@lanyard/test/server/administration';
import { about, fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('each count is of the active people whom its list shows', async ({
  company,
  admin,
  team: { staff },
}) => {
  await company.setPolicy({ medicalAnnualCap: '0', minWithdrawal: '0' });
  await company.hire({ phone: null, bankLast4: null });
  await company.hire({ phone: null, active: false });
  await company.addSite({ name: 'Old Quay', active: false });
  await admin.call('updateUser', on(staff, { siteIds: [(await company.addSite({ everyone: false })).id] }));
  const { id: leaveTypeId } = await company.db.selectFrom('leaveTypes').select('id').executeTakeFirst();
  await company.db
    .insertInto('entitlements')
    .values([
      { userId: staff.id, year: 2027, leaveTypeId, entitledDays: 5 },
      { userId: admin.id, year: 2026, leaveTypeId, entitledDays: 5 },
    ])
    .execute();

  const peopleWithout = { phone: 1, bank: 1, manager: 4, site: 4, entitlement: 4 };
  expect(await admin.call('getChecklist')).toMatchObject({
    peopleWithout,
    unsetLimits: ['medicalAnnualCap'],
    activeSites: 1,
    inFinance: 1,
  });
  for (const [without, count] of Object.entries(peopleWithout)) {
    expect((await admin.call('listUsers', { query: { without, status: 'active' } })).items).toHaveLength(
      count,
    );
  }
});

test('a deactivated manager leaves three requests without an approver, listed but not opened', async ({
  admin,
  team: { staff, manager, finance },
}) => {
  const stranded = async () => (await admin.call('getChecklist')).requestsWithoutApprover;
  const claims = await Promise.all([1, 2, 3].map(() => submitClaim(staff)));
  expect(await stranded()).toBe(0);

  await admin.call('updateUser', on(manager, { active: false }));
  expect(await manager.refusal('listApprovals')).toMatchObject({ status: 401 });
  expect(await stranded()).toBe(3);
  expect((await admin.call('listStrandedRequests')).items).toMatchObject(
    claims.map(() => ({ requesterName: 'Site Worker' })),
  );
  expect(await admin.refusal('getRequest', { params: about(claims[0]).params })).toMatchObject({
    status: 404,
  });

  await admin.call('nameActingManager', {
    body: { managerId: manager.id, actingId: finance.id, startDate: '2027-02-01', endDate: '2027-02-01' },
  });
  expect(await stranded()).toBe(0);
});

test('the withdrawal of the only person in finance has no approver', async ({
  company,
  admin,
  team: { finance, manager },
}) => {
  await admin.call('updateUser', on(finance, { managerId: manager.id }));
  await fundWallet({ staff: finance, manager }, '50.00');
  await finance.call('requestWithdrawal', { body: { amount: '50.00' } });
  expect(await admin.call('getChecklist')).toMatchObject({ inFinance: 1, requestsWithoutApprover: 1 });
  await company.hire({ roles: ['finance'] });
  expect(await admin.call('getChecklist')).toMatchObject({ inFinance: 2, requestsWithoutApprover: 0 });
});

test('mail that cannot be sent shows with its reason', async ({ company, admin, team }) => {
  company.inbox.close();
  await admin.call('updateUser', on(team.staff, { bankLast4: '9876' }));
  await company.runJobs();
  expect((await admin.call('getChecklist')).deliveryFaults).toMatchObject([
    { channel: 'mail', reason: expect.stringContaining('ECONNREFUSED') },
  ]);
});
