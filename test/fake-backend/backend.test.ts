import { afterEach, beforeEach, expect, test } from 'vitest';
import { startFakeBackend } from '../contract/backends';

let backend;
beforeEach(async () => {
  backend = await startFakeBackend();
});
afterEach(() => backend.close());

/** Calls `routeNames` in sequence as the staff user. */
async function getStatuses(...routeNames) {
  const statuses = [];
  for (const routeName of routeNames) statuses.push((await backend.staff.send(routeName)).status);
  return statuses;
}

test('a fault with a route affects only that route', async () => {
  await backend.setFault({ status: 503, route: 'getWallet' });
  expect(await getStatuses('getWallet', 'getHome')).toEqual([503, 200]);
});

test('a fault with a count affects that many requests', async () => {
  await backend.setFault({ status: 500, count: 2 });
  expect(await getStatuses('getHome', 'getHome', 'getHome')).toEqual([500, 500, 200]);
});

test('an empty fault clears the active fault', async () => {
  await backend.setFault({ status: 500 });
  await backend.setFault({});
  expect(await getStatuses('getHome')).toEqual([200]);
});

test('a 401 fault does not affect public routes', async () => {
  await backend.setFault({ status: 401 });
  expect(await getStatuses('getHome', 'getHealth')).toEqual([401, 200]);
});

test('a write that receives a delayed 500 has no effect', async () => {
  await backend.setFault({ status: 500, delayMs: 20, count: 1 });
  const response = await backend.staff.send('createLead', {
    body: { company: 'Harbour Cranes', contactName: 'Buyer' },
  });
  expect(response.status).toBe(500);
  expect(await backend.staff.call('listLeads')).toMatchObject({ items: [] });
});

test.for([{ status: 404 }, { route: 'unknownRoute' }, { slow: true }])(
  'the fault %j is a 400',
  async (fault) => {
    expect((await backend.setFault(fault)).status).toBe(400);
  },
);

test('a route with no handler is a 501', async () => {
  expect(await backend.staff.refusal('proposeMissedDay')).toMatchObject({
    status: 501,
    code: 'not_implemented',
  });
});

test.for([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', null],
])('a CORS preflight from %s allows the origin %s', async ([origin, expectedOrigin]) => {
  const headers = { origin, 'access-control-request-method': 'PATCH' };
  const response = await fetch(`${backend.url}/api/leads`, { method: 'OPTIONS', headers });
  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});
