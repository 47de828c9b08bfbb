import { sayHours } from '@lanyard/core/rules/wording';
import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { about } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const overtime = (startTime, endTime, fields) => ({
  body: { date: '2027-02-01', startTime, endTime, reason: 'Concrete pour', ...fields },
});

test('hours are end less start, above 0 and at most 12', async ({ team: { staff } }) => {
  const messageOf = async (...asked) => (await staff.refusal('requestOvertime', overtime(...asked))).message;
  expect(await messageOf('18:00', '17:00')).toBe('The end time must be after 18:00, unless it ends next day');
  expect(await messageOf('18:00', '18:00')).toContain('must be after 18:00');
  expect(await messageOf('08:00', '20:01')).toBe('Overtime can be at most 12 hours, and this is 12.02 hours');
  expect(await staff.call('requestOvertime', overtime('08:00', '20:00'))).toMatchObject({
    hours: 12,
    status: 'pending',
  });
});

test('22:00 to 02:00 is refused, and is 4 hours when it ends next day', async ({ team: { staff } }) => {
  expect((await staff.refusal('requestOvertime', overtime('22:00', '02:00'))).status).toBe(422);
  const night = overtime('22:00', '02:00', { endsNextDay: true });
  expect(await staff.call('requestOvertime', night)).toMatchObject({ ...night.body, hours: 4 });
});

test('three days of 20 minutes are 0.33 hours each and 1.00 in the month', async ({
  team: { staff, manager },
}) => {
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-02', '2027-02-28', '2027-03-01']) {
    const request = await staff.call('requestOvertime', overtime('18:00', '18:20', { date }));
    await manager.call('approveRequest', about(request));
  }
  expect((await staff.call('listOvertime')).items.map(({ hours }) => hours)).toEqual(Array(5).fill(0.33));
  expect(sayHours((await staff.call('getOvertimeTotals')).approvedMinutes)).toBe('1.00 hours');
});

test('a date takes one request, and a rejection frees it', async ({ team: { staff, manager } }) => {
  const ask = (...hours) => staff.send('requestOvertime', overtime(...hours));
  expect(await statusesOf([ask('06:00', '07:00'), ask('18:00', '19:00')])).toEqual([200, 422]);
  expect((await (await ask('20:00', '21:00')).json()).message).toBe(
    'You already have an overtime request for 1 Feb 2027',
  );

  await manager.call('rejectRequest', about((await staff.call('listOvertime')).items[0], 'Wrong hours'));
  expect((await ask('20:00', '21:30')).status).toBe(200);
  expect(await staff.call('getOvertimeTotals')).toEqual({ approvedMinutes: 0, pendingMinutes: 90 });
});

test('hours may touch those of a neighbouring date, and never overlap them', async ({ team: { staff } }) => {
  const early = (start, date) => overtime(start, '06:00', { date });
  const night = (end, date) => overtime('22:00', end, { date, endsNextDay: true });

  await staff.call('requestOvertime', night('02:00', '2027-02-01'));
  expect((await staff.refusal('requestOvertime', early('01:59', '2027-02-02'))).message).toBe(
    'This overlaps your overtime of 1 Feb 2027, 4.00 hours from 22:00',
  );
  await staff.call('requestOvertime', early('02:00', '2027-02-02'));

  await staff.call('requestOvertime', early('02:00', '2027-02-09'));
  expect((await staff.refusal('requestOvertime', night('02:01', '2027-02-08'))).code).toBe('overlap');
  await staff.call('requestOvertime', night('02:00', '2027-02-08'));
});

test('a site that is named has to exist', async ({ company, team: { staff } }) => {
  const at = (siteId) => overtime('18:00', '21:30', { siteId });
  expect(await staff.refusal('requestOvertime', at(staff.id))).toMatchObject({
    status: 422,
    code: 'unknown_site',
  });
  const site = await company.addSite();
  expect(await staff.call('requestOvertime', at(site.id))).toMatchObject({ siteName: site.name, hours: 3.5 });
});
