import { readdir } from 'node:fs/promises';
import { test } from '@lanyard/test/server/fixtures';
import { draftClaim, startSignIn, submitClaim, uploadPhoto } from '@lanyard/test/server/steps';
import { expect } from 'vitest';
import { beginCall } from '../../platform/call';
import { deleteExpiredRows, deleteOrphanPhotos } from './cleanup';

const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;

async function runCleanupAfter(company, elapsedMs) {
  company.wait(elapsedMs);
  await deleteExpiredRows(beginCall(company.services));
  await deleteOrphanPhotos(beginCall(company.services));
}

async function countRows(company, table) {
  return (await company.db.selectFrom(table).selectAll().execute()).length;
}

test('a photo that was never attached is deleted with its files after a week', async ({ company, team }) => {
  await uploadPhoto(team.staff);

  await runCleanupAfter(company, WEEK_MS - 1);
  expect(await countRows(company, 'photos')).toBe(1);

  await runCleanupAfter(company, 1);
  expect(await countRows(company, 'photos')).toBe(0);
  expect(await readdir(`${company.mediaDir}/2027-02`)).toEqual([]);
});

test('a deleted draft’s photo is deleted by the second run', async ({ company, team }) => {
  await team.staff.call('deleteClaim', { params: await draftClaim(team.staff) });

  await runCleanupAfter(company, WEEK_MS);
  expect(await countRows(company, 'photos')).toBe(1);

  await runCleanupAfter(company, DAY_MS);
  expect(await countRows(company, 'photos')).toBe(0);
});

test('photos of drafts and submitted claims are kept', async ({ company, team }) => {
  await draftClaim(team.staff);
  await submitClaim(team.staff);

  await runCleanupAfter(company, WEEK_MS);
  await runCleanupAfter(company, DAY_MS);

  expect(await countRows(company, 'photos')).toBe(2);
});

test.for(['signInAttempts', 'challenges', 'codeSends'])(
  'rows of %s are kept while fresh and deleted within a day',
  async (table, { company }) => {
    await startSignIn(company, await company.hire());
    await company.stranger.call('startAttempt');

    await runCleanupAfter(company, 0);
    expect(await countRows(company, table)).toBe(1);

    await runCleanupAfter(company, DAY_MS);
    expect(await countRows(company, table)).toBe(0);
  },
);

test.for(['sessions', 'idempotencyKeys'])(
  'rows of %s are deleted after a week',
  async (table, { company }) => {
    const person = await company.hire();
    await person.call('createClaim', { headers: { 'idempotency-key': 'key' } });

    await runCleanupAfter(company, WEEK_MS - 1);
    expect(await countRows(company, table)).toBe(1);

    await runCleanupAfter(company, 1);
    expect(await countRows(company, table)).toBe(0);
  },
);
