import { routes } from '@lanyard/core/api';
import { expect } from 'vitest';
import { test } from '../access/fixtures';
import { getValidRequest, ROUTE_NAMES, sendRequest } from '../access/matrix';

const SIGN_IN_ROUTES = ['startAttempt', 'proveWorkAccount', 'confirmCode', 'resendCode'];
const SESSION_WRITE_ROUTES = ROUTE_NAMES.filter(
  (name) => routes[name].method !== 'GET' && !SIGN_IN_ROUTES.includes(name),
);

function signInWithCookie(scenario, origin: string) {
  const input = { body: { ...scenario.challenge, cookie: true }, headers: { origin } };
  return sendRequest(scenario, 'anonymous', 'confirmCode', input);
}

/** Sends the valid request of `routeName` with the caller's token in the cookie. */
function sendWithCookie(scenario, routeName, headers: object) {
  const { caller, input } = getValidRequest(scenario, routeName);
  const cookie = `lanyard_session=${scenario.users[caller].token}`;
  return sendRequest(scenario, 'anonymous', routeName, { ...input, headers: { cookie, ...headers } });
}

test('the session cookie is HttpOnly, Secure, SameSite=Strict and limited to the API for 7 days', async ({
  scenario,
}) => {
  const { headers } = await signInWithCookie(scenario, scenario.company.url);
  const attributes = headers.get('set-cookie').split('; ').slice(1);
  expect(attributes.sort()).toEqual(['HttpOnly', 'Max-Age=604800', 'Path=/api', 'SameSite=Strict', 'Secure']);
});

test('another origin cannot obtain a session cookie', async ({ scenario }) => {
  const { outcome, headers } = await signInWithCookie(scenario, 'https://other.example.com');
  expect([outcome, headers.get('set-cookie')]).toEqual(['403 forbidden', null]);
});

test('signing out expires the cookie', async ({ scenario }) => {
  const { headers } = await sendWithCookie(scenario, 'signOut', { origin: scenario.company.url });
  expect(headers.get('set-cookie')).toMatch(/^lanyard_session=; Max-Age=0; Path=\/api;/);
});

test('every write with a cookie is refused unless Origin is exactly the public URL', async ({ scenario }) => {
  const { url } = scenario.company;
  const expected = { code: 'forbidden', message: `Open Lanyard at ${url} to do this` };
  for (const routeName of SESSION_WRITE_ROUTES) {
    for (const headers of [{}, { origin: 'null' }, { origin: `${url}.example.com` }]) {
      const { text } = await sendWithCookie(scenario, routeName, headers);
      expect(JSON.parse(text), `${routeName}, ${headers.origin}`).toEqual(expected);
    }
  }
});
