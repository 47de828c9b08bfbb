import { test } from '@lanyard/test/server/fixtures';
import {
  about,
  draftClaim,
  ON_SITE,
  openRequest,
  submitClaim,
  uploadPhoto,
} from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('a draft may be empty, but cannot be submitted without a photo', async ({ team: { staff } }) => {
  const { id, status } = await staff.call('createClaim');
  expect(status).toBe('draft');

  await staff.call('editClaim', {
    params: { id },
    body: { amount: '40', category: 'meals', expenseDate: '2027-02-01' },
  });
  expect(await staff.refusal('submitClaim', { params: { id }, body: ON_SITE })).toMatchObject({
    status: 422,
    fields: { photoIds: 'Add at least one receipt photo' },
  });
  expect((await staff.call('listClaims', { query: { status: 'pending' } })).items).toEqual([]);
});

test('a claim needs a fix, and keeps the one it was submitted with', async ({ team: { staff } }) => {
  const params = { id: (await draftClaim(staff)).id };
  for (const body of [{}, { lat: 1.3, lng: 103.8 }]) {
    expect((await staff.refusal('submitClaim', { params, body })).message).toBe(
      'Location needed to verify this claim',
    );
  }
  const submitted = await staff.call('submitClaim', { params, body: { ...ON_SITE, mocked: true } });
  expect(submitted).toMatchObject({ status: 'pending', ...ON_SITE, mocked: true, currency: 'SGD' });
  expect(await staff.call('getClaim', { params })).toEqual(submitted);
});

test('today is the company’s day, not the server’s', async ({ company, team: { staff } }) => {
  await company.travelTo('2027-03-01T07:30:00+08:00');
  const outcomeFor = async (expenseDate) => {
    const { id } = await draftClaim(staff, { expenseDate });
    const answer = await (await staff.send('submitClaim', { params: { id }, body: ON_SITE })).json();
    return answer.code ?? answer.status;
  };
  const outcomes = await Promise.all(
    ['2027-03-01', '2027-03-02', '2026-12-01', '2026-11-30'].map(outcomeFor),
  );
  expect(outcomes).toEqual(['pending', 'future_date', 'pending', 'too_old']);
});

test('a draft sent twice under one id is one draft, and the id is no way into another’s', async ({
  team,
}) => {
  const id = crypto.randomUUID();
  await Promise.all([1, 2].map(() => team.staff.call('createClaim', { body: { id, amount: '5' } })));
  await team.staff.call('createClaim', { body: { id, amount: '12,50' } });
  expect((await team.manager.refusal('createClaim', { body: { id, amount: '99' } })).status).toBe(404);
  expect((await team.staff.call('listClaims')).items).toMatchObject([{ id, amount: '12.50' }]);
});

test('a submitted claim can be neither edited nor deleted', async ({ team: { staff } }) => {
  const claim = await submitClaim(staff);
  const params = { id: claim.id };
  expect((await staff.refusal('editClaim', { params, body: { amount: '1' } })).status).toBe(409);
  expect((await staff.refusal('createClaim', { body: { ...params, amount: '1' } })).status).toBe(409);
  expect((await staff.refusal('deleteClaim', { params })).status).toBe(409);
  expect(await staff.call('getClaim', { params })).toEqual(claim);
});

test('the timeline keeps what each submission said, also once the draft is deleted', async ({
  company,
  team,
}) => {
  const { staff } = team;
  const claim = await submitClaim(staff, { amount: '40' });
  const params = { id: claim.id };
  await staff.call('withdrawClaim', { params });
  await staff.call('editClaim', { params, body: { ...claim, amount: '400' } });
  await staff.call('submitClaim', { params, body: ON_SITE });

  const { timeline } = await openRequest(team.manager, claim);
  expect(timeline.map(({ action, facts }) => [action, facts?.[0].value])).toEqual([
    ['submit', 'SGD 40.00'],
    ['withdraw', undefined],
    ['submit', 'SGD 400.00'],
  ]);

  await staff.call('withdrawClaim', { params });
  await staff.call('deleteClaim', { params });
  expect((await staff.call('listClaims')).items).toEqual([]);
  expect(await company.db.selectFrom('approvalActions').select('id').execute()).toHaveLength(4);
});

test('claimed this month is pending plus approved, by expense date', async ({ team: { staff, manager } }) => {
  await submitClaim(staff, { amount: '10.10' });
  await manager.call('approveRequest', about(await submitClaim(staff, { amount: '20.20' })));
  await manager.call('rejectRequest', about(await submitClaim(staff, { amount: '1' }), 'No'));
  await submitClaim(staff, { amount: '2', expenseDate: '2027-01-31' });
  await draftClaim(staff, { amount: '4' });
  expect((await staff.call('listClaims')).claimedThisMonth).toBe('30.30');
});

test('pages neither skip nor repeat claims made in the same instant', async ({ team: { staff } }) => {
  const made = [];
  for (let count = 0; count < 5; count++) made.unshift((await staff.call('createClaim')).id);
  const first = await staff.call('listClaims', { query: { limit: 3 } });
  const second = await staff.call('listClaims', { query: { limit: 3, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made);
  expect(second.nextCursor).toBeNull();
});

test('another person’s photo cannot be attached', async ({ team }) => {
  const photoIds = [(await uploadPhoto(team.manager)).id];
  expect((await team.staff.refusal('createClaim', { body: { photoIds } })).code).toBe('photo_missing');
});
