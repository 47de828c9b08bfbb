import { on, test } from '@lanyard/test/server/administration';
import { statusesOf } from '@lanyard/test/server/client';
import { expect } from 'vitest';

test('the last active administrator cannot be removed', async ({ company, admin }) => {
  await company.hire({ roles: ['admin'], active: false });
  const refused = { status: 422, code: 'last_admin' };
  expect(await admin.refusal('updateUser', on(admin, { roles: ['staff'] }))).toMatchObject(refused);
  expect(await admin.refusal('updateUser', on(admin, { active: false }))).toMatchObject(refused);
  expect(await admin.refusal('deactivateUser', on(admin))).toMatchObject(refused);

  await company.hire({ roles: ['admin'] });
  expect(await admin.call('deactivateUser', on(admin))).toMatchObject({ active: false });
});

test('of two administrators who remove each other at once, one remains', async ({ company, admin }) => {
  const other = await company.hire({ roles: ['admin'] });
  const attempts = [
    admin.send('updateUser', on(other, { roles: [] })),
    other.send('updateUser', on(admin, { roles: [] })),
  ];
  expect(await statusesOf(attempts)).toEqual([200, 403]);
});

test('of four administrators who all leave at once, one remains', async ({ company }) => {
  const admins = await Promise.all([1, 2, 3, 4].map(() => company.hire({ roles: ['admin'] })));
  const attempts = admins.map((admin) => admin.send('deactivateUser', on(admin)));
  expect(await statusesOf(attempts)).toEqual([200, 200, 200, 422]);
});

test('an administrator acts in their own interest only while there is no other', async ({
  company,
  admin,
  team,
}) => {
  const other = await company.hire({ roles: ['admin'] });
  const term = {
    managerId: team.manager.id,
    actingId: admin.id,
    startDate: '2027-02-01',
    endDate: '2027-02-05',
  };
  const deeds = [
    ['updateUser', on(admin, { roles: ['admin', 'finance'] })],
    ['updateUser', on(admin, { managerId: team.manager.id })],
    ['updateUser', on(admin, { bankLast4: '9876' })],
    ['updateUser', on(team.finance, { managerId: admin.id })],
    [
      'createUser',
      { body: { displayName: 'New Starter', email: 'starter@example.com', managerId: admin.id } },
    ],
    ['nameActingManager', { body: term }],
    ['deactivateUser', on(team.manager, { reportsTo: admin.id })],
  ];
  for (const [route, input] of deeds)
    expect(await admin.refusal(route, input)).toMatchObject({ code: 'needs_other_admin' });

  await admin.call('deactivateUser', on(other));
  for (const [route, input] of deeds) expect((await admin.send(route, input)).status).toBe(200);
});

test('an administrator may save their own record with the guarded fields as they are', async ({
  company,
  admin,
}) => {
  await company.hire({ roles: ['admin'] });
  const body = { displayName: 'Office Lead', roles: ['admin'], managerId: null, bankLast4: '1234' };
  expect(await admin.call('updateUser', on(admin, body))).toMatchObject({ displayName: 'Office Lead' });
});
