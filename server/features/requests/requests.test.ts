import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { about, draftClaim, ON_SITE, openRequest, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('a claim approved twice at once is credited once', async ({ team: { staff, manager } }) => {
  const claim = await submitClaim(staff);
  const approve = () => manager.send('approveRequest', about(claim));
  expect(await statusesOf([approve(), approve()])).toEqual([200, 409]);
  expect((await staff.call('getHome')).walletAvailable).toBe('120.00');
});

test('a decision on a version that has since changed is refused', async ({ team: { staff, manager } }) => {
  const seen = await submitClaim(staff, { amount: '40' });
  const params = { id: seen.id };
  await staff.call('withdrawClaim', { params });
  expect((await manager.refusal('approveRequest', about(seen))).status).toBe(409);

  await staff.call('editClaim', { params, body: { ...seen, amount: '400' } });
  await staff.call('submitClaim', { params, body: ON_SITE });
  expect((await manager.refusal('approveRequest', about(seen))).status).toBe(409);
  expect((await staff.call('getWallet')).available).toBe('0.00');
});

test('a rejection needs a comment, which the requester then reads', async ({ team: { staff, manager } }) => {
  const claim = await submitClaim(staff);
  expect((await manager.refusal('rejectRequest', about(claim, '  '))).fields).toHaveProperty('comment');
  await manager.call('rejectRequest', about(claim, 'Not a work expense'));
  expect(await openRequest(staff, claim)).toMatchObject({
    status: 'rejected',
    actions: [],
    timeline: [
      { action: 'submit' },
      { action: 'reject', actorName: 'Line Manager', comment: 'Not a work expense' },
    ],
  });
});

test('the approver is the manager at the moment of deciding', async ({
  company,
  team: { staff, manager },
}) => {
  const claim = await submitClaim(staff);
  const successor = await company.hire({ roles: ['approver'] });
  await company.db.updateTable('users').set({ managerId: successor.id }).where('id', '=', staff.id).execute();

  expect((await manager.refusal('approveRequest', about(claim))).status).toBe(404);
  expect((await successor.call('getHome')).toDecide).toBe(1);
  expect((await successor.call('approveRequest', about(claim))).status).toBe('approved');
});

test('a request with no approver waits, and says so', async ({ company }) => {
  const director = await company.hire({ roles: ['approver'] });
  const claim = await submitClaim(director);
  expect(await openRequest(director, claim)).toMatchObject({
    status: 'pending',
    waitingFor: null,
    actions: ['withdraw'],
  });
  expect((await director.refusal('approveRequest', about(claim))).message).toBe(
    'You cannot approve your own request',
  );
});

test('a draft is its owner’s alone, and finance sees a claim once it is approved', async ({ team }) => {
  const statusFor = async (person, request) =>
    (await person.send('getRequest', { params: about(request).params })).status;
  expect(await statusFor(team.manager, await draftClaim(team.staff))).toBe(404);

  const claim = await submitClaim(team.staff);
  expect(await statusFor(team.finance, claim)).toBe(404);
  await team.manager.call('approveRequest', about(claim));
  expect(await statusFor(team.finance, claim)).toBe(200);
});

test('the inbox runs oldest first across its pages', async ({ company, team: { staff, manager } }) => {
  for (const amount of ['1', '2', '3']) {
    await submitClaim(staff, { amount });
    company.wait(1000);
  }
  const first = await manager.call('listApprovals', { query: { limit: 2 } });
  const second = await manager.call('listApprovals', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ figure }) => figure)).toEqual([
    'SGD 1.00',
    'SGD 2.00',
    'SGD 3.00',
  ]);
});
