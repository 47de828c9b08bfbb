import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { ON_SITE } from '@lanyard/test/server/steps';
import { describe, expect } from 'vitest';
import { beginCall } from '../../platform/call';
import { autoClose } from './jobs';

async function workerAt(company, instant) {
  await company.travelTo(instant);
  return { worker: await company.hire(), body: { ...ON_SITE, siteId: (await company.addSite()).id } };
}

test('the server checks the fix again, and stamps the record by its own clock', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T09:10:00+08:00');
  const refusal = await worker.refusal('clockIn', { body: { ...body, lat: 1.3031476 } });
  expect(refusal.message).toBe('You are 350 m from the site (limit 200 m)');

  const record = await worker.call('clockIn', {
    body: { ...body, mocked: true, clockInAt: '2027-02-01T08:00:00+08:00' },
  });
  expect(record).toMatchObject({ status: 'open', clockInAt: '2027-02-01T09:10:00+08:00', mocked: true });
});

test('five clock-ins at once make one open record', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
  const attempts = Array.from({ length: 5 }, () => worker.send('clockIn', { body }));
  expect(await statusesOf(attempts)).toEqual([200, 409, 409, 409, 409]);
  expect((await worker.call('listAttendance')).items).toHaveLength(1);
});

test('only active, assigned sites are offered and accepted', async ({ company, team: { staff } }) => {
  const mine = await company.addSite({ name: 'Mine', everyone: false });
  await company.db.insertInto('siteAssignments').values({ userId: staff.id, siteId: mine.id }).execute();
  for (const fields of [
    { name: 'Theirs', everyone: false },
    { name: 'Closed', active: false },
  ]) {
    const siteId = (await company.addSite(fields)).id;
    expect((await staff.refusal('clockIn', { body: { ...ON_SITE, siteId } })).status).toBe(404);
  }
  expect((await staff.call('listMySites')).items).toMatchObject([{ name: 'Mine' }]);
});

test('a night shift is one record, and can end away from a site that has closed', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T23:00:00+08:00');
  await worker.call('clockIn', { body });
  await company.travelTo('2027-02-02T01:00:00+08:00');
  expect((await worker.call('getHome')).attendance.status).toBe('open');

  await company.travelTo('2027-02-02T08:00:00+08:00');
  await company.db.updateTable('sites').set({ active: false }).execute();
  const closed = await worker.call('clockOut', { body: { ...ON_SITE, lat: 1.4 } });
  expect(closed).toMatchObject({
    status: 'closed',
    minutes: 9 * 60,
    clockOutOffSite: true,
    autoClosed: false,
  });
  expect((await worker.refusal('clockOut')).message).toBe('You are not clocked in');
});

test('a record is closed at its 16th hour and not before', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
  await worker.call('clockIn', { body });
  const isClosedAt = async (instant) => {
    await company.travelTo(instant);
    await autoClose.run(beginCall(company.services));
    return (await company.db.selectFrom('attendance').select('autoClosed').executeTakeFirst()).autoClosed;
  };
  expect(await isClosedAt('2027-02-01T23:59:59+08:00')).toBe(false);
  expect(await isClosedAt('2027-02-02T00:00:00+08:00')).toBe(true);
});

test('a record ends at its 16th hour also when the server was down then', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
  await worker.call('clockIn', { body });
  await company.travelTo('2027-02-03T08:00:00+08:00');
  await worker.call('clockIn', { body });
  expect((await worker.call('listAttendance')).items).toMatchObject([
    { status: 'open' },
    { clockOutAt: '2027-02-02T00:00:00+08:00', autoClosed: true },
  ]);
});

describe('in Berlin', () => {
  test.override({ options: { timeZone: 'Europe/Berlin' } });

  test('the night that the clocks go forward is an hour shorter', async ({ company }) => {
    const { worker, body } = await workerAt(company, '2027-03-27T22:00:00+01:00');
    await worker.call('clockIn', { body });
    await company.travelTo('2027-03-28T06:00:00+02:00');
    expect(await worker.call('clockOut')).toMatchObject({
      minutes: 7 * 60,
      clockOutAt: '2027-03-28T06:00:00+02:00',
    });
  });
});

test.for([
  ['inside the fence', { ...ON_SITE, lat: 1.3017 }, false],
  ['just outside it', { ...ON_SITE, lat: 1.3018022 }, true],
  ['with no fix', {}, null],
])('a clock-out %s is stored as it is answered', async ([, fix, clockOutOffSite], { company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
  await worker.call('clockIn', { body });
  const closed = await worker.call('clockOut', { body: fix });
  expect(closed.clockOutOffSite).toBe(clockOutOffSite);
  expect((await worker.call('listAttendance')).items).toEqual([closed]);
});

test('clocking out works until the 16th hour and not at it', async ({ company }) => {
  const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
  const late = await company.hire();
  for (const person of [worker, late]) await person.call('clockIn', { body });
  await company.travelTo('2027-02-01T23:59:59+08:00');
  expect((await worker.call('clockOut')).autoClosed).toBe(false);
  await company.travelTo('2027-02-02T00:00:00+08:00');
  expect((await late.refusal('clockOut')).message).toBe('You are not clocked in');

  await autoClose.run(beginCall(company.services));
  await company.runJobs();
  expect([worker, late].map((person) => company.mailTo(person).length)).toEqual([0, 1]);
});

const CLOSERS = {
  'the job': ({ company }) => autoClose.run(beginCall(company.services)),
  'a read of Home': ({ worker }) => worker.call('getHome'),
  'a read of the record': ({ worker, id }) => worker.call('getAttendance', { params: { id } }),
  'a clock-in': ({ worker, body }) => worker.call('clockIn', { body }),
};

test.for([
  ...Object.entries(CLOSERS),
  ['all of them at once', (scene) => Promise.all(Object.values(CLOSERS).map((close) => close(scene)))],
])(
  'a record auto-closed by %s brings one mail, with a link to put it right',
  async ([, close], { company }) => {
    const { worker, body } = await workerAt(company, '2027-02-01T08:00:00+08:00');
    const { id } = await worker.call('clockIn', { body });
    await company.travelTo('2027-02-02T08:00:00+08:00');
    await close({ company, worker, body, id });
    await company.runJobs();
    expect(company.mailTo(worker)).toMatchObject([
      {
        subject: 'You did not clock out on 1 Feb 2027',
        text: expect.stringContaining(`${company.url}/attendance/${id}/correct`),
      },
    ]);

    await autoClose.run(beginCall(company.services));
    await company.runJobs();
    expect(company.mailTo(worker)).toHaveLength(1);
  },
);
