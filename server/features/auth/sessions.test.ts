import { clientFor } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { startSignIn } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const MINUTE = 60_000;

test('a session in use goes on, and one unused for 30 minutes needs a code, which replaces its token', async ({
  company,
}) => {
  const person = await company.hire();
  for (let uses = 0; uses < 2; uses++) {
    company.wait(30 * MINUTE - 1);
    await person.call('getMe');
  }
  company.wait(30 * MINUTE);
  expect(await person.refusal('getMe')).toMatchObject({ status: 403, code: 'code_required' });

  const { challengeId } = await person.call('recheck');
  const { token } = await company.stranger.call('confirmCode', {
    body: { challengeId, code: company.lastCode(person) },
  });
  expect((await clientFor(company.url, token).call('getMe')).id).toBe(person.id);
  expect((await person.refusal('getMe')).status).toBe(401);
});

test('a recheck suspends the session, and asking twice costs one SMS', async ({ company }) => {
  const person = await company.hire();
  expect(await person.call('recheck')).toEqual(await person.call('recheck'));
  expect(company.inbox.messages).toHaveLength(1);
  expect((await person.refusal('getMe')).code).toBe('code_required');
});

test('after 7 days a code is no longer enough', async ({ company }) => {
  const person = await company.hire();
  company.wait(7 * 24 * 60 * MINUTE - 1);
  const { challengeId } = await person.call('recheck');
  const { token } = await company.stranger.call('confirmCode', {
    body: { challengeId, code: company.lastCode(person) },
  });
  company.wait(1);
  expect((await clientFor(company.url, token).refusal('recheck')).status).toBe(401);
});

test('signing out ends the session on the server', async ({ company }) => {
  const person = await company.hire();
  await person.call('signOut');
  expect((await person.refusal('getMe')).status).toBe(401);
});

test('a cookie writes only from the app’s own origin', async ({ company }) => {
  const { url, stranger } = company;
  const body = { ...(await startSignIn(company, await company.hire())), cookie: true };
  const answer = await stranger.send('confirmCode', { body, headers: { origin: url } });
  expect((await answer.json()).token).toBeNull();

  const cookie = answer.headers.get('set-cookie').split(';')[0];
  const statusFrom = async (origin) =>
    (await stranger.send('createClaim', { headers: { cookie, ...origin } })).status;
  expect(
    await Promise.all([{ origin: url }, { origin: 'https://other.example.com' }, {}].map(statusFrom)),
  ).toEqual([200, 403, 403]);
});

test('the limit of 300 uploads a minute is counted per session, not per address', async ({ team }) => {
  const remainingCounts = [];
  for (const user of [team.staff, team.staff, team.manager])
    remainingCounts.push((await user.send('uploadPhoto')).headers.get('x-ratelimit-remaining'));
  expect(remainingCounts).toEqual(['299', '298', '299']);
});
