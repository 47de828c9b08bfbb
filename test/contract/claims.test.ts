import { expect } from 'vitest';
import { about, draftClaim, ON_SITE, submitClaim } from '../server/steps';
import { testContract } from './contract';

testContract('a claim cannot be submitted without a photo', async ({ staff }) => {
  const draft = await draftClaim(staff);
  await staff.call('editClaim', { params: draft, body: { ...draft, photoIds: [] } });
  expect(await staff.refusal('submitClaim', { params: draft, body: ON_SITE })).toMatchObject({
    code: 'photo_needed',
  });
});

testContract('a claim cannot be submitted without a fix', async ({ staff }) => {
  const { message } = await staff.refusal('submitClaim', { params: await draftClaim(staff) });
  expect(message).toBe('Location needed to verify this claim');
});

testContract('a draft with an unknown photo id is refused', async ({ staff }) => {
  const body = { photoIds: [crypto.randomUUID()] };
  expect(await staff.refusal('createClaim', { body })).toMatchObject({ code: 'photo_missing' });
});

testContract('a draft that is sent twice with one id is one draft', async ({ staff }) => {
  const draft = await draftClaim(staff);
  await staff.call('createClaim', { body: draft });
  expect(await staff.call('listClaims')).toMatchObject({ items: [{ id: draft.id }] });
});

testContract('a claim can be deleted only while it is a draft', async ({ staff }) => {
  const claim = await submitClaim(staff);
  expect(await staff.refusal('deleteClaim', { params: claim })).toMatchObject({ status: 409 });
  await staff.call('withdrawClaim', { params: claim });
  await staff.call('deleteClaim', { params: claim });
  expect(await staff.refusal('getClaim', { params: claim })).toMatchObject({ status: 404 });
});

testContract('a submitted claim counts as claimed, and a draft does not', async ({ staff }) => {
  const claim = await submitClaim(staff, { amount: '120.00' });
  await draftClaim(staff, { photoIds: [] });
  expect(await staff.call('listClaims')).toMatchObject({ claimedThisMonth: '120.00' });
  expect(await staff.call('listClaimedOn', { params: claim })).toMatchObject({ items: [{ id: claim.id }] });
});

testContract('finance can read a claim only after approval', async ({ staff, manager, finance }) => {
  const claim = await submitClaim(staff);
  expect(await finance.refusal('getClaim', { params: claim })).toMatchObject({ status: 404 });
  await manager.call('approveRequest', about(claim));
  expect(await finance.call('getClaim', { params: claim })).toMatchObject({ status: 'approved' });
});
