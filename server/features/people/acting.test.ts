import { historyOf, on, test } from '@lanyard/test/server/administration';
import { statusesOf } from '@lanyard/test/server/client';
import { about, openRequest, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const term = (manager, standIn, startDate = '2027-02-01', endDate = '2027-02-05') => ({
  body: { managerId: manager.id, actingId: standIn.id, startDate, endDate },
});

const waitingFor = (...people) =>
  Promise.all(people.map(async (person) => (await person.call('listApprovals')).items.length));

test('an acting manager has the team from the first day to the last, and no longer', async ({
  company,
  admin,
  team: { staff, manager },
}) => {
  const standIn = await company.hire();
  await submitClaim(staff);
  await admin.call('nameActingManager', term(manager, standIn, '2027-02-03'));
  for (const [moment, waiting, listed] of [
    ['02-02T23:59', [1, 0], 1],
    ['02-03T00:00', [0, 1], 1],
    ['02-05T23:59', [0, 1], 1],
    ['02-06T00:00', [1, 0], 0],
  ]) {
    await company.travelTo(`2027-${moment}:00+08:00`);
    expect(await waitingFor(manager, standIn), moment).toEqual(waiting);
    expect((await admin.call('listActingManagers')).items).toHaveLength(listed);
  }
});

test('a stand-in from the team never decides their own request', async ({
  admin,
  team: { staff, manager },
}) => {
  await admin.call('nameActingManager', term(manager, staff));
  const own = await submitClaim(staff);
  expect(await waitingFor(manager, staff)).toEqual([1, 0]);
  expect(await staff.refusal('approveRequest', about(own))).toMatchObject({ status: 403 });
  expect(await manager.call('approveRequest', about(own))).toMatchObject({ status: 'approved' });
});

test('ending gives the team back, and the timeline, the log and the mail remember', async ({
  company,
  admin,
  team: { staff, manager, finance },
}) => {
  const [decided] = [await submitClaim(staff), await submitClaim(staff)];
  const named = await admin.call('nameActingManager', term(manager, finance));
  await finance.call('approveRequest', about(decided));
  await admin.call('endActingManager', on(named));

  expect(await waitingFor(manager, finance)).toEqual([1, 0]);
  expect((await openRequest(staff, decided)).timeline.at(-1)).toMatchObject({
    actorName: 'Finance Officer',
    actingForName: 'Line Manager',
  });
  const logged = 'Finance Officer, 1 – 5 Feb 2027';
  expect(await historyOf(admin, manager)).toEqual([
    ['actingManager', null, logged],
    ['actingManager', logged, null],
  ]);
  await company.runJobs();
  for (const person of [staff, manager, finance]) {
    expect(company.mailTo(person).filter(({ subject }) => subject.includes('acting manager'))).toHaveLength(
      2,
    );
  }
  expect(await admin.refusal('endActingManager', on(named))).toMatchObject({ status: 404 });
});

test('a team has one acting manager at a time', async ({ admin, team: { staff, manager, finance } }) => {
  const atOnce = [staff, finance].map((standIn) => admin.send('nameActingManager', term(manager, standIn)));
  expect(await statusesOf(atOnce)).toEqual([200, 422]);
  const { message } = await admin.refusal(
    'nameActingManager',
    term(manager, staff, '2027-02-05', '2027-02-09'),
  );
  expect(message).toContain('1 – 5 Feb 2027');
  await admin.call('nameActingManager', term(manager, staff, '2027-02-06', '2027-02-09'));
});

test('a term needs someone else who is active, and a day that has not passed', async ({
  company,
  admin,
  team: { staff, manager },
}) => {
  for (const [input, code] of [
    [term(manager, manager), 'own_stand_in'],
    [term(manager, await company.hire({ active: false })), 'deactivated'],
    [term({ id: crypto.randomUUID() }, staff), 'unknown_person'],
    [term(manager, staff, '2027-02-06', '2027-02-05'), 'bad_range'],
    [term(manager, staff, '2027-01-31', '2027-01-31'), 'in_the_past'],
  ]) {
    expect(await admin.refusal('nameActingManager', input)).toMatchObject({ status: 422, code });
  }
  await admin.call('nameActingManager', term(manager, staff, '2027-02-01', '2027-02-01'));
});
