import { historyOf, on, test } from '@lanyard/test/server/administration';
import { statusesOf } from '@lanyard/test/server/client';
import { expect } from 'vitest';
import { beginCall } from '../../platform/call';
import { planSites } from './plan';

const YARD = { name: 'North Yard', lat: 1.3, lng: 103.8, radiusM: 200 };

test('a radius is from 50 to 2,000 metres', async ({ admin }) => {
  const statuses = [];
  for (const radiusM of [49, 50, 2000, 2001]) {
    statuses.push(
      (await admin.send('createSite', { body: { ...YARD, name: `Yard ${radiusM}`, radiusM } })).status,
    );
  }
  expect(statuses).toEqual([400, 200, 200, 400]);
});

test('two sites cannot share a name, in any case, also when added at once', async ({ admin }) => {
  const atOnce = ['North Yard', 'NORTH YARD'].map((name) =>
    admin.send('createSite', { body: { ...YARD, name } }),
  );
  expect(await statusesOf(atOnce)).toEqual([200, 422]);
  const depot = await admin.call('createSite', { body: { ...YARD, name: 'depot' } });
  expect(await admin.refusal('updateSite', on(depot, { name: 'north yard' }))).toMatchObject({
    code: 'duplicate',
  });
  await admin.call('updateSite', on(depot, { name: 'Depot' }));

  const first = await admin.call('listSites', { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ name: 'Depot', radiusM: 200 }]);
  expect((await admin.call('listSites', { query: { cursor: first.nextCursor } })).items).toHaveLength(1);
});

test('a site is for its assigned people, or for everyone, until it is closed', async ({
  admin,
  team: { staff, manager },
}) => {
  const whoHasIt = () =>
    Promise.all([staff, manager].map(async (person) => (await person.call('listMySites')).items.length));
  const site = await admin.call('createSite', { body: { ...YARD, userIds: [staff.id] } });
  expect(await whoHasIt()).toEqual([1, 0]);
  for (const [body, expected] of [
    [{ userIds: [manager.id] }, [0, 1]],
    [{ everyone: true }, [1, 1]],
    [{ active: false }, [0, 0]],
  ]) {
    await admin.call('updateSite', on(site, body));
    expect(await whoHasIt()).toEqual(expected);
  }
  expect(await historyOf(admin, staff)).toEqual([
    ['sites', null, 'North Yard'],
    ['sites', 'North Yard', null],
  ]);
  expect((await historyOf(admin, site)).at(-1)).toEqual(['site', 'Active', 'Closed']);
  expect(await admin.refusal('updateSite', on(site, { userIds: [crypto.randomUUID()] }))).toMatchObject({
    status: 422,
  });
});

test('a batch finds sites by name, and says what each row changes or lacks', async ({ company }) => {
  await company.addSite();
  const depot = { ...YARD, name: 'Depot' };
  const patches = [{ name: 'NORTH YARD', radiusM: 300 }, depot, depot, { name: 'Quay', lat: 0, lng: 0 }];
  expect(await planSites(beginCall(company.services), patches)).toMatchObject([
    { changes: [{ subject: 'North Yard', was: 'Radius 200 m', became: 'Radius 300 m' }], refusals: [] },
    { before: null, refusals: [] },
    { refusals: [{ fields: { name: 'Depot is listed more than once' } }] },
    { refusals: [{ fields: { radiusM: 'A new site needs a radius' } }] },
  ]);
});
