import { evidenceFor, workShift } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { about } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

function askFor(person, startTime, endTime, fields = {}) {
  return person.call('requestOvertime', { body: { date: '2027-02-01', startTime, endTime, ...fields } });
}

test('overtime 15 minutes past the clock-out needs no look, and 16 minutes does', async ({
  company,
  team: { staff, manager },
}) => {
  await workShift(company, staff, await company.addSite(), '2027-02-01T09:00', '2027-02-01T20:00');
  await company.travelTo('2027-02-02T09:00:00+08:00');

  const rounded = await askFor(staff, '18:00', '20:15');
  expect(await evidenceFor(manager, rounded)).toMatchObject({
    marks: [],
    warnings: [],
    notes: ['Clocked in at North Yard on 1 Feb 2027 from 09:00 to 20:00.'],
    hours: {
      asked: { startAt: '2027-02-01T18:00:00+08:00', endAt: '2027-02-01T20:15:00+08:00' },
      clocked: [{ startAt: '2027-02-01T09:00:00+08:00', endAt: '2027-02-01T20:00:00+08:00' }],
    },
  });

  await manager.call('rejectRequest', about(rounded, 'Ask again'));
  expect(await evidenceFor(manager, await askFor(staff, '18:00', '20:16'))).toMatchObject({
    marks: ['Hours not clocked'],
    warnings: ['0.27 hours of the time asked for are outside the hours clocked.'],
  });
});

test('overtime past midnight is compared with every record that it touches', async ({
  company,
  team: { staff, manager },
}) => {
  const site = await company.addSite();
  await workShift(company, staff, site, '2027-02-01T14:00', '2027-02-01T23:30');
  await workShift(company, staff, site, '2027-02-02T00:30', '2027-02-02T03:00');
  await workShift(company, staff, site, '2027-02-02T09:00', '2027-02-02T10:00');

  expect(
    await evidenceFor(manager, await askFor(staff, '22:00', '02:00', { endsNextDay: true })),
  ).toMatchObject({
    warnings: ['1.00 hours of the time asked for are outside the hours clocked.'],
    hours: { clocked: { length: 2 } },
  });
});

test('hours that are still to come are not held against a request until they have passed', async ({
  company,
  team: { staff, manager },
}) => {
  const overtime = await askFor(staff, '18:00', '21:30');
  const early = await evidenceFor(manager, overtime);
  expect(early.marks).toEqual([]);
  expect(early.notes).toContain('The hours asked for are not over yet.');

  await company.travelTo('2027-02-01T21:30:00+08:00');
  expect(await evidenceFor(manager, overtime)).toMatchObject({
    warnings: ['3.50 hours of the time asked for are outside the hours clocked.'],
    notes: ['Not clocked in anywhere on 1 Feb 2027.'],
  });
});

test('an open record covers overtime, a forgotten one does not, and a corrected one does again', async ({
  company,
  team: { staff, manager },
}) => {
  const record = await workShift(company, staff, await company.addSite(), '2027-02-01T09:00');
  const overtime = await askFor(staff, '18:00', '20:00');
  await company.travelTo('2027-02-02T00:59:00+08:00');
  expect((await evidenceFor(manager, overtime)).marks).toEqual([]);

  await company.travelTo('2027-02-02T01:00:00+08:00');
  const forgotten = {
    marks: ['Hours not clocked'],
    notes: ['Clocked in at North Yard on 1 Feb 2027 from 09:00, and never clocked out.'],
  };
  expect(await evidenceFor(manager, overtime)).toMatchObject(forgotten);
  expect((await staff.call('listAttendance')).items).toMatchObject([{ autoClosed: true }]);
  expect(await evidenceFor(manager, overtime)).toMatchObject(forgotten);

  const correction = await staff.call('proposeRealEnd', {
    params: { id: record.id },
    body: { date: '2027-02-01', endTime: '20:00', reason: 'Forgot' },
  });
  await manager.call('approveRequest', about(correction));
  expect(await evidenceFor(manager, overtime)).toMatchObject({
    marks: [],
    notes: [expect.stringContaining('to 20:00. This was corrected, and is not GPS-verified.')],
  });
});
