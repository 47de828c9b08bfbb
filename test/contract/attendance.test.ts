import { expect } from 'vitest';
import { ON_SITE } from '../server/steps';
import { testContract } from './contract';

/** Builds a clock-in at the first seeded site, whose radius is 200 m. */
async function buildClockInInput(staff, fix = {}) {
  const { items: sites } = await staff.call('listMySites');
  return { body: { ...ON_SITE, ...fix, siteId: sites[0].id } };
}

testContract('a clock-in 350 m from the site is refused', async ({ staff }) => {
  const { message } = await staff.refusal('clockIn', await buildClockInInput(staff, { lat: 1.3031476 }));
  expect(message).toBe('You are 350 m from the site (limit 200 m)');
});

testContract('a clock-in 50 m from the site opens a record', async ({ staff }) => {
  const { id } = await staff.call('clockIn', await buildClockInInput(staff, { lat: 1.3004497 }));
  expect(await staff.call('getAttendance', { params: { id } })).toMatchObject({ status: 'open' });
  expect(await staff.call('getHome')).toMatchObject({ attendance: { id } });
});

testContract('clock-in and clock-out must alternate', async ({ staff }) => {
  const input = await buildClockInInput(staff);
  expect(await staff.refusal('clockOut')).toMatchObject({ status: 409 });
  await staff.call('clockIn', input);
  expect(await staff.refusal('clockIn', input)).toMatchObject({ status: 409 });
});

testContract('a clock-out away from the site closes the record and marks it', async ({ staff, travelTo }) => {
  await staff.call('clockIn', await buildClockInInput(staff));
  await travelTo('2027-02-01T17:00:00+08:00');
  const record = await staff.call('clockOut', { body: { ...ON_SITE, lat: 1.4 } });
  expect(record).toMatchObject({ status: 'closed', minutes: 480, clockOutOffSite: true });
});

testContract('an open record is auto-closed at 16 hours', async ({ staff, travelTo }) => {
  await staff.call('clockIn', await buildClockInInput(staff));
  await travelTo('2027-02-03T09:00:00+08:00');
  expect(await staff.call('listAttendance')).toMatchObject({ items: [{ minutes: 960, autoClosed: true }] });
});
