import { expect } from 'vitest';
import { medicalBill } from '../server/leave-steps';
import { about, ON_SITE, openRequest, submitClaim } from '../server/steps';
import { testContract } from './contract';

testContract('a pending request is offered to the manager for a decision', async ({ staff, manager }) => {
  const claim = await submitClaim(staff);
  expect(await manager.call('getHome')).toMatchObject({ toDecide: 1 });
  expect(await openRequest(manager, claim)).toMatchObject({ actions: ['approve', 'reject'] });
});

testContract('the inbox lists medical requests first', async ({ staff, manager }) => {
  await submitClaim(staff);
  await staff.call('requestMedical', await medicalBill(staff, '80'));
  const { items } = await manager.call('listApprovals');
  expect(items).toMatchObject([{ targetType: 'medical' }, { targetType: 'claim' }]);
});

testContract('an approver cannot decide their own request', async ({ manager }) => {
  const claim = await submitClaim(manager);
  expect(await manager.call('listApprovals')).toMatchObject({ items: [] });
  expect(await manager.refusal('approveRequest', about(claim))).toMatchObject({ status: 403 });
});

testContract('a decision on a stale version is refused', async ({ staff, manager }) => {
  const staleClaim = await submitClaim(staff);
  await staff.call('withdrawClaim', { params: staleClaim });
  await staff.call('submitClaim', { params: staleClaim, body: ON_SITE });
  expect(await manager.refusal('approveRequest', about(staleClaim))).toMatchObject({ status: 409 });
});

testContract('a rejection is recorded for the requester and the approver', async ({ staff, manager }) => {
  const claim = await submitClaim(staff);
  await manager.call('rejectRequest', about(claim, 'No total on the receipt'));
  const { timeline } = await openRequest(staff, claim);
  expect(timeline).toMatchObject([
    { action: 'submit' },
    { action: 'reject', comment: 'No total on the receipt' },
  ]);
  expect(await manager.call('listDecided')).toMatchObject({ items: [{ targetId: claim.id }] });
});

testContract('a batch approval skips a request that is already decided', async ({ staff, manager }) => {
  const pendingClaim = await submitClaim(staff);
  const rejectedClaim = await submitClaim(staff);
  const { items: requests } = await manager.call('listApprovals');
  await manager.call('rejectRequest', about(rejectedClaim, 'Duplicate'));
  expect(await manager.call('approveSeveral', { body: { requests } })).toMatchObject({
    approved: [{ targetId: pendingClaim.id }],
    skipped: [{ targetId: rejectedClaim.id }],
  });
});
