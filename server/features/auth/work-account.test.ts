import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { ON_SITE, signIn, startSignIn, workAccountProof } from '@lanyard/test/server/steps';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect } from 'vitest';
import { SIGN_IN_STEPS_A_MINUTE } from '../../platform/http/rate-limits';

const refusalOf = async (company, email, claims) =>
  company.stranger.refusal('proveWorkAccount', await workAccountProof(company, email, claims));

test('an ID token that is not for this sign-in sends no code', async ({ company }) => {
  const { email } = await company.hire();
  const seconds = Date.now() / 1000;
  const faults = [
    { iss: 'https://login.example.com/other/v2.0' },
    { aud: 'another-app' },
    { tid: crypto.randomUUID() },
    { nonce: 'another' },
    { nonce: undefined },
    { oid: undefined },
    { exp: seconds - 120 },
    { exp: undefined },
    { nbf: seconds + 3600 },
  ];
  for (const claims of faults)
    expect(await refusalOf(company, email, claims)).toMatchObject({ status: 401, code: 'sign_in_failed' });
  expect(company.inbox.messages).toEqual([]);
});

test('only RS256 by the provider’s key passes, and only once', async ({ company }) => {
  const { body } = await workAccountProof(company, (await company.hire()).email);
  const claims = decodeJwt(body.idToken);
  const signed = (alg, key) =>
    new SignJWT(claims).setProtectedHeader({ ...decodeProtectedHeader(body.idToken), alg }).sign(key);
  const send = (idToken) => company.stranger.send('proveWorkAccount', { body: { ...body, idToken } });

  const others = [
    'not a token',
    new UnsecuredJWT(claims).encode(),
    await signed('HS256', new Uint8Array(32)),
    await signed('RS256', (await generateKeyPair('RS256')).privateKey),
  ];
  expect(await statusesOf(others.map(send))).toEqual([401, 401, 401, 401]);
  expect(await statusesOf([body.idToken, body.idToken].map(send))).toEqual([200, 401]);
});

test('an ID token that has been used does not pass under a new attempt', async ({ company }) => {
  const { body } = await workAccountProof(company, (await company.hire()).email);
  await company.stranger.call('proveWorkAccount', { body });
  const { attemptId } = await company.stranger.call('startAttempt');
  const refusal = await company.stranger.refusal('proveWorkAccount', { body: { ...body, attemptId } });
  expect(refusal.code).toBe('sign_in_failed');
});

test('an attempt expires after 30 minutes', async ({ company }) => {
  const { email } = await company.hire();
  const [first, second] = [await workAccountProof(company, email), await workAccountProof(company, email)];
  company.wait(30 * 60_000 - 1);
  expect((await company.stranger.send('proveWorkAccount', first)).status).toBe(200);
  company.wait(1);
  expect((await company.stranger.send('proveWorkAccount', second)).status).toBe(401);
});

test('a signed ID token whose nonce holds NUL is refused', async ({ company }) => {
  const { email } = await company.hire();
  expect((await refusalOf(company, email, { nonce: 'a\0b' })).code).toBe('sign_in_failed');
});

test('a user is matched once by name, whatever its case, and from then on by object id', async ({
  company,
}) => {
  const ana = await company.hire({ email: 'ana@example.com' });
  expect((await signIn(company, ana, { preferred_username: 'Ana@Example.com' })).id).toBe(ana.id);
  expect((await signIn(company, ana, { preferred_username: 'ana.new@example.com' })).id).toBe(ana.id);
  expect((await refusalOf(company, ana.email, { oid: crypto.randomUUID() })).code).toBe('not_registered');
});

test('the link is saved only when the code passes', async ({ company }) => {
  const person = await company.hire();
  const abandoned = await startSignIn(company, person, { oid: crypto.randomUUID() });
  expect((await signIn(company, person)).id).toBe(person.id);
  expect((await company.stranger.refusal('confirmCode', { body: abandoned })).code).toBe('challenge_ended');
});

test('strangers, guests, leavers and people with no phone are told why they cannot sign in', async ({
  company,
}) => {
  const codeFor = async (fields, claims) =>
    (await refusalOf(company, (await company.hire(fields)).email, claims)).code;
  expect((await refusalOf(company, 'nobody@example.com')).code).toBe('not_registered');
  expect(await codeFor({}, { idp: 'https://login.example.com/other' })).toBe('not_registered');
  expect(await codeFor({ active: false })).toBe('not_registered');
  expect(await codeFor({ phone: null })).toBe('no_phone');
});

test('300 people behind one address all sign in and clock in, and no secret is logged', async ({
  company,
}) => {
  const body = { ...ON_SITE, siteId: (await company.addSite()).id };
  const people = await Promise.all(Array.from({ length: 300 }, () => company.hire()));
  const secrets = [];
  for (let first = 0; first < people.length; first += 30) {
    await Promise.all(
      people.slice(first, first + 30).map(async (person) => {
        const worker = await signIn(company, person);
        expect((await worker.call('clockIn', { body })).status).toBe('open');
        secrets.push(worker.token, `${company.lastCode(person)} is your`);
      }),
    );
  }
  expect(secrets.filter((secret) => company.logged.join().includes(secret))).toEqual([]);
});

test('one address is stopped at the limit on sign-in steps', async ({ company }) => {
  const send = () => company.stranger.send('confirmCode');
  const first = await send();
  expect(first.headers.get('x-ratelimit-remaining')).toBe(String(SIGN_IN_STEPS_A_MINUTE - 1));

  let statuses = [];
  for (let round = 0; round < 100 && !statuses.includes(429); round++)
    statuses = await statusesOf(Array.from({ length: 50 }, send));
  expect(statuses).toContain(429);
});

test('X-Forwarded-For does not reset the limit unless a trusted proxy sends it', async ({ company }) => {
  const remainingCounts = [];
  for (const address of ['192.0.2.1', '192.0.2.2']) {
    const { headers } = await company.stranger.send('startAttempt', {
      headers: { 'x-forwarded-for': address },
    });
    remainingCounts.push(headers.get('x-ratelimit-remaining'));
  }
  expect(remainingCounts).toEqual(['999', '998']);
});
