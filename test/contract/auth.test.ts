import { CODE_LIFE_MS, IDLE_LIMIT_MS, RESEND_AFTER_MS } from '@lanyard/core/rules/sign-in';
import { expect } from 'vitest';
import { startSignIn, workAccountProof } from '../server/steps';
import { testContract } from './contract';

testContract('a work account and its code open a session', async (backend) => {
  const { staff, stranger, createClient } = backend;
  const { token } = await stranger.call('confirmCode', { body: await startSignIn(backend, staff) });
  expect(await createClient(token).call('getMe')).toMatchObject({ id: staff.id });
});

testContract('an ID token is accepted once', async (backend) => {
  const input = await workAccountProof(backend, backend.staff.email);
  await backend.stranger.call('proveWorkAccount', input);
  expect(await backend.stranger.refusal('proveWorkAccount', input)).toMatchObject({ status: 401 });
});

testContract('a code expires after 5 minutes', async (backend) => {
  const body = await startSignIn(backend, backend.staff);
  backend.wait(CODE_LIFE_MS);
  expect(await backend.stranger.refusal('confirmCode', { body })).toMatchObject({ code: 'code_expired' });
});

testContract('a resend is refused until 60 s have passed', async (backend) => {
  const body = await startSignIn(backend, backend.staff);
  expect(await backend.stranger.refusal('resendCode', { body })).toMatchObject({ status: 429 });
  backend.wait(RESEND_AFTER_MS);
  expect(await backend.stranger.call('resendCode', { body })).toMatchObject({ resendInSeconds: 60 });
});

testContract('the fifth wrong code locks out the correct code too', async (backend) => {
  const { challengeId, code: correctCode } = await startSignIn(backend, backend.staff);
  const wrongCodes = Array(5).fill(correctCode === '000000' ? '111111' : '000000');
  const statuses = [];
  for (const code of [...wrongCodes, correctCode]) {
    const { status } = await backend.stranger.refusal('confirmCode', { body: { challengeId, code } });
    statuses.push(status);
  }
  expect(statuses).toEqual([422, 422, 422, 422, 423, 423]);
});

testContract('a session that is idle for 30 minutes needs a code', async ({ staff, wait }) => {
  wait(IDLE_LIMIT_MS);
  expect(await staff.refusal('getHome')).toMatchObject({ status: 403, code: 'code_required' });
});

testContract(
  'the code of a recheck replaces the token',
  async ({ staff, stranger, createClient, lastCode }) => {
    const { challengeId } = await staff.call('recheck');
    const { token } = await stranger.call('confirmCode', { body: { challengeId, code: lastCode(staff) } });
    expect(await createClient(token).call('getMe')).toMatchObject({ id: staff.id });
    expect(await staff.refusal('getMe')).toMatchObject({ status: 401 });
  },
);

testContract('a second recheck returns the unexpired challenge', async ({ staff, wait }) => {
  const { challengeId } = await staff.call('recheck');
  wait(45_000);
  expect(await staff.call('recheck')).toMatchObject({ challengeId, resendInSeconds: 15 });
});

testContract('signing out ends the session', async ({ staff }) => {
  await staff.call('signOut');
  expect(await staff.refusal('getHome')).toMatchObject({ status: 401 });
});
