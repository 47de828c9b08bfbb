import { exported } from '@lanyard/test/server/csv';
import { test } from '@lanyard/test/server/fixtures';
import { leaveOffice } from '@lanyard/test/server/leave-steps';
import { about, ON_SITE } from '@lanyard/test/server/steps';
import { describe, expect } from 'vitest';

const JANUARY = ['2027-01-01', '2027-01-31'] as const;
const FEBRUARY = ['2027-02-01', '2027-02-28'] as const;

async function work(company, staff, site, from, to, fix = {}) {
  await company.travelTo(from);
  const record = await staff.call('clockIn', { body: { siteId: site.id, ...ON_SITE, ...fix } });
  if (!to) return record;
  await company.travelTo(to);
  return staff.call('clockOut');
}

async function approved({ staff, manager }, route, input) {
  return manager.call('approveRequest', about(await staff.call(route, input)));
}

const overtime = (date, startTime, endTime) => ({
  body: { date, startTime, endTime, endsNextDay: endTime < startTime, reason: 'Concrete pour' },
});

test('a shift over the end of a range is split there, and one that ends at midnight is not', async ({
  company,
  team,
}) => {
  const site = await company.addSite();
  await work(company, team.staff, site, '2027-01-31T23:00:40+08:00', '2027-02-01T08:00:10+08:00');
  await work(company, team.staff, site, '2027-02-28T22:00:00+08:00', '2027-03-01T00:00:00+08:00');
  const hours = async (...range) =>
    (await exported(team.finance, 'attendance', ...range)).map((row) => row.Hours);

  expect(await exported(team.finance, 'attendance', ...JANUARY)).toMatchObject([
    { 'Clock in': '2027-01-31 23:00', 'Clock out': '2027-02-01 08:00', Hours: '1.00', Verification: 'GPS' },
  ]);
  expect(await hours(...FEBRUARY)).toEqual(['8.00', '2.00']);
  expect(await hours('2027-03-01', '2027-03-31')).toEqual([]);
});

describe('in Berlin', () => {
  test.override({ options: { timeZone: 'Europe/Berlin' } });

  test('the night on which the clocks go forward is an hour short', async ({ company, team }) => {
    await work(
      company,
      team.staff,
      await company.addSite(),
      '2027-03-27T22:00:00+01:00',
      '2027-03-28T06:00:00+02:00',
    );
    const from = (day) => exported(team.finance, 'attendance', day, '2027-03-28');
    expect(await from('2027-03-27')).toMatchObject([{ 'Clock out': '2027-03-28 06:00', Hours: '7.00' }]);
    expect(await from('2027-03-28')).toMatchObject([{ Hours: '5.00' }]);
  });
});

test('mocked and auto-closed hours stand apart until they are accepted or corrected', async ({
  company,
  team,
}) => {
  const { staff, manager, finance } = team;
  const site = await company.addSite();
  const mocked = await work(company, staff, site, '2027-02-01T09:00:00+08:00', '2027-02-01T11:00:00+08:00', {
    mocked: true,
  });
  const forgotten = await work(company, staff, site, '2027-02-02T09:00:00+08:00');
  await work(company, staff, site, '2027-02-03T09:00:00+08:00');

  expect(await exported(finance, 'attendance', ...FEBRUARY)).toMatchObject([
    { Hours: '0.00', 'Unreviewed hours': '2.00', Verification: 'simulated location' },
    { Hours: '0.00', 'Unreviewed hours': '16.00', Notes: 'auto-closed' },
    { Hours: '0.00', Notes: 'still open', 'Total hours': '0.00', 'Total unreviewed hours': '18.00' },
  ]);

  await manager.call('acceptAttendance', { params: { id: mocked.id } });
  await approved(team, 'proposeRealEnd', {
    params: { id: forgotten.id },
    body: { date: '2027-02-02', endTime: '17:30', reason: 'Forgot' },
  });
  expect(await exported(finance, 'attendance', ...FEBRUARY)).toMatchObject([
    { Hours: '2.00', 'Unreviewed hours': '0.00', 'Decision date': '2027-02-03' },
    { Hours: '8.50', 'Unreviewed hours': '0.00', Verification: 'not GPS-verified' },
    { 'Total hours': '10.50', 'Total unreviewed hours': '0.00' },
  ]);
});

test('three days of 18:00 to 18:20 are 0.33 each and 1.00 in total, apart from a namesake’s', async ({
  company,
  team,
}) => {
  const namesake = await company.hire({
    displayName: 'Site Worker',
    employeeNo: 'E7',
    managerId: team.manager.id,
  });
  for (const day of [25, 26, 27])
    await approved(team, 'requestOvertime', overtime(`2027-01-${day}`, '18:00', '18:20'));
  await team.staff.call('requestOvertime', overtime('2027-01-28', '18:00', '19:00'));
  await approved({ ...team, staff: namesake }, 'requestOvertime', overtime('2027-01-26', '18:00', '20:00'));

  const rows = await exported(team.finance, 'overtime', ...JANUARY);
  const hoursOf = (number) =>
    rows.filter((row) => row['Employee number'] === number).map((row) => [row.Hours, row['Total hours']]);
  expect(hoursOf('')).toEqual([
    ['0.33', ''],
    ['0.33', ''],
    ['0.33', '1.00'],
  ]);
  expect(hoursOf('E7')).toEqual([['2.00', '2.00']]);
});

test('overtime past midnight is split at the end of a range', async ({ team }) => {
  await approved(team, 'requestOvertime', overtime('2027-01-31', '22:00', '01:30'));
  expect(await exported(team.finance, 'overtime', ...JANUARY)).toMatchObject([{ Minutes: '120' }]);
  expect(await exported(team.finance, 'overtime', ...FEBRUARY)).toMatchObject([
    { Minutes: '90', End: '2027-02-01 01:30' },
  ]);
  expect(await exported(team.finance, 'overtime', '2027-02-02', '2027-02-28')).toEqual([]);
});

test('approved leave is split by its working days, and gives no reason', async ({ company, team }) => {
  const { admin, grant, leave } = await leaveOffice(company);
  await grant(20);
  await approved(team, 'requestLeave', leave('2027-01-28', '2027-02-03', { reason: 'Family matter' }));
  await approved(team, 'requestLeave', leave('2027-02-08', '2027-02-08', { halfDay: true }));
  await team.staff.call('requestLeave', leave('2027-02-09'));
  const { id } = await approved(team, 'requestLeave', leave('2027-02-10'));
  await team.staff.call('callOffLeave', { params: { id } });

  const january = await exported(admin, 'leave', ...JANUARY);
  expect(january).toMatchObject([
    { 'Leave type': 'Annual', From: '2027-01-28', To: '2027-01-29', Days: '2' },
  ]);
  expect(JSON.stringify(january)).not.toContain('Family');
  expect(await exported(admin, 'leave', ...FEBRUARY)).toMatchObject([{ Days: '3' }, { Days: '0.5' }]);
});
