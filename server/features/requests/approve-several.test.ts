import { resubmitClaim, workShift } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { openRequest, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

function several(...seen) {
  return {
    body: { requests: seen.map(({ targetType, id, version }) => ({ targetType, targetId: id, version })) },
  };
}

test('of several, the one that has changed is skipped with its reason, and the rest are approved', async ({
  company,
  team: { staff, manager },
}) => {
  const seen = await Promise.all(['10', '40', '20'].map((amount) => submitClaim(staff, { amount })));
  await resubmitClaim(staff, seen[1], { amount: '400' });

  expect(await manager.call('approveSeveral', several(...seen))).toMatchObject({
    approved: [{ targetId: seen[0].id }, { targetId: seen[2].id }],
    skipped: [{ targetId: seen[1].id, code: 'changed' }],
  });
  expect((await staff.call('getWallet')).available).toBe('30.00');
  expect((await openRequest(staff, seen[0])).timeline[1]).toMatchObject({
    action: 'approve',
    actorId: manager.id,
  });
  await company.runJobs();
  expect(company.mailTo(staff)).toHaveLength(2);
});

test('one that its kind refuses at the last step stays pending, and those around it stand', async ({
  company,
  team: { staff, manager },
}) => {
  const site = await company.addSite();
  const missedDay = await staff.call('proposeMissedDay', {
    body: { siteId: site.id, date: '2027-01-29', startTime: '08:00', endTime: '17:00', reason: 'No phone' },
  });
  await workShift(company, staff, site, '2027-01-29T16:00', '2027-01-29T18:00');

  const batch = several(await submitClaim(staff), missedDay, await submitClaim(staff));
  expect((await manager.call('approveSeveral', batch)).skipped).toMatchObject([{ targetId: missedDay.id }]);
  expect(await openRequest(staff, missedDay)).toMatchObject({
    status: 'pending',
    version: missedDay.version,
  });
  expect((await staff.call('getWallet')).available).toBe('240.00');
});

test('my own request, another team’s and one that does not exist are skipped', async ({
  team: { manager, finance },
}) => {
  const [own, foreign] = await Promise.all([manager, finance].map((person) => submitClaim(person)));
  expect(
    await manager.call('approveSeveral', several(own, foreign, { ...own, id: crypto.randomUUID() })),
  ).toMatchObject({
    approved: [],
    skipped: [{ code: 'forbidden' }, { code: 'not_found' }, { code: 'not_found' }],
  });
});

test('two batches at once in opposite orders, with repeats, credit each claim once', async ({
  company,
  team: { staff, manager },
}) => {
  const people = [staff, await company.hire({ managerId: manager.id })];
  const [a, b] = await Promise.all(people.map((person) => submitClaim(person)));
  const answers = await Promise.all(
    [several(a, b, a), several(b, a, b)].map((batch) => manager.call('approveSeveral', batch)),
  );

  expect(answers.map(({ approved, skipped }) => [approved.length, skipped.length]).sort()).toEqual([
    [0, 2],
    [2, 0],
  ]);
  for (const person of people) expect((await person.call('getWallet')).available).toBe('120.00');
});

test('a batch holds from 1 to 100 requests', async ({ team: { manager } }) => {
  const batchOf = (length) =>
    several(...Array.from({ length }, () => ({ targetType: 'claim', id: crypto.randomUUID(), version: 1 })));
  const statusOf = async (length) => (await manager.send('approveSeveral', batchOf(length))).status;
  expect(await Promise.all([0, 1, 100, 101].map(statusOf))).toEqual([400, 200, 200, 400]);
});
