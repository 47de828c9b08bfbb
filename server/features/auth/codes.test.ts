import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { signIn, startSignIn, workAccountProof } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const MINUTE = 60_000;
const wrong = ({ challengeId, code }) => ({ challengeId, code: code === '000000' ? '111111' : '000000' });
const guess = ({ stranger }, body) => stranger.refusal('confirmCode', { body });
const statusOfSignIn = async (company, { email }) =>
  (await company.stranger.send('proveWorkAccount', await workAccountProof(company, email))).status;

test('wrong codes count across sign-ins, and the fifth locks for 15 minutes', async ({ company }) => {
  const person = await company.hire();
  const first = await startSignIn(company, person);
  for (let tries = 0; tries < 4; tries++)
    expect((await guess(company, wrong(first))).code).toBe('wrong_code');

  const second = await startSignIn(company, person);
  expect(await guess(company, wrong(second))).toMatchObject({ status: 423, code: 'locked' });
  expect((await guess(company, second)).code).toBe('locked');

  company.wait(15 * MINUTE - 1);
  expect(await statusOfSignIn(company, person)).toBe(423);
  expect(company.inbox.messages).toHaveLength(2);
  company.wait(1);
  expect((await signIn(company, person)).id).toBe(person.id);
});

test('50 guesses at once get five tries in all', async ({ company }) => {
  const body = wrong(await startSignIn(company, await company.hire()));
  const statuses = await statusesOf(
    Array.from({ length: 50 }, () => company.stranger.send('confirmCode', { body })),
  );
  expect(statuses).toEqual([...Array(4).fill(422), ...Array(46).fill(423)]);
});

test('a code lasts 5 minutes, works once, and may be typed with a space', async ({ company }) => {
  const person = await company.hire();
  const [early, late] = [await startSignIn(company, person), await startSignIn(company, person)];
  company.wait(5 * MINUTE - 1);
  const body = { ...early, code: early.code.replace(/^.../, '$& ') };
  expect(await statusesOf([1, 2].map(() => company.stranger.send('confirmCode', { body })))).toEqual([
    200, 401,
  ]);
  company.wait(1);
  expect((await guess(company, late)).code).toBe('code_expired');
});

test('a resend is refused at 59 s, and at 60 s sends a code that works', async ({ company }) => {
  const person = await company.hire();
  const body = await startSignIn(company, person);
  company.wait(59_000);
  expect((await company.stranger.refusal('resendCode', { body })).status).toBe(429);
  company.wait(1000);
  expect(await statusesOf([1, 2].map(() => company.stranger.send('resendCode', { body })))).toEqual([
    200, 429,
  ]);
  const { user } = await company.stranger.call('confirmCode', {
    body: { ...body, code: company.lastCode(person) },
  });
  expect(user.id).toBe(person.id);
});

test('a person is sent 10 codes an hour and 40 a day', async ({ company }) => {
  const person = await company.hire();
  for (let hour = 0; hour < 4; hour++) {
    for (let sends = 0; sends < 10; sends++) await startSignIn(company, person);
    expect(await statusOfSignIn(company, person)).toBe(429);
    company.wait(60 * MINUTE);
  }
  expect(await statusOfSignIn(company, person)).toBe(429);
  company.wait(20 * 60 * MINUTE);
  expect(await statusOfSignIn(company, person)).toBe(200);
});

test('with the gateway down the message says so, and neither a try nor the last code is lost', async ({
  company,
}) => {
  const body = await startSignIn(company, await company.hire());
  company.inbox.down.sms = true;
  company.wait(MINUTE);
  for (let sends = 0; sends < 2; sends++) {
    expect((await company.stranger.refusal('resendCode', { body })).message).toContain(
      'text message could not be sent',
    );
  }
  expect((await guess(company, wrong(body))).message).toContain('4 tries left');
  expect((await company.stranger.call('confirmCode', { body })).token).toHaveLength(43);
});
