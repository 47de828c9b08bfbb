import { statusesOf } from '@lanyard/test/server/client';
import { test as base } from '@lanyard/test/server/fixtures';
import { annualBalance, leaveOffice } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const test = base.extend({ office: async ({ company }, provide) => provide(await leaveOffice(company)) });

test('balances are zero until an administrator sets them, and a refusal says so', async ({
  team: { staff },
  office,
}) => {
  const { items } = await staff.call('listLeaveBalances');
  expect(items).toMatchObject(
    ['Annual', 'Sick', 'Unpaid'].map((name) => ({
      name,
      year: 2027,
      entitledDays: 0,
      usedDays: 0,
      pendingDays: 0,
    })),
  );
  expect((await staff.refusal('requestLeave', office.leave('2027-02-08'))).message).toBe(
    'Insufficient balance: your administrator has yet to set your Annual leave for 2027',
  );
});

test('pending days are held, approval uses them and rejection frees them', async ({
  company,
  team: { staff, manager },
  office,
}) => {
  await office.grant(5.5);
  const week = await staff.call('requestLeave', office.leave('2027-02-06', '2027-02-14'));
  expect(week).toMatchObject({ days: 5, status: 'pending', leaveTypeName: 'Annual' });
  expect(await staff.refusal('requestLeave', office.leave('2027-02-15'))).toMatchObject({
    status: 422,
    message: 'Insufficient balance: you have 0.5 days of Annual leave left in 2027, and this needs 1',
  });
  const half = await staff.call('requestLeave', office.leave('2027-02-15', '2027-02-15', { halfDay: true }));
  expect(await annualBalance(staff)).toMatchObject({ usedDays: 0, pendingDays: 5.5 });

  await manager.call('approveRequest', about(week));
  await manager.call('rejectRequest', about(half, 'Stock count'));
  expect(await annualBalance(staff)).toMatchObject({ usedDays: 5, pendingDays: 0 });
  expect((await staff.call('getHome')).annualLeaveLeft).toBe(0.5);
  expect((await staff.call('listLeaveRequests')).items.map(({ status }) => status)).toEqual([
    'rejected',
    'approved',
  ]);
});

test('leave across New Year is charged to each year, and each year is checked', async ({
  team: { staff },
  office,
}) => {
  await office.grant(4, { year: 2026 });
  await office.grant(2);
  const overNewYear = office.leave('2026-12-28', '2027-01-05');
  expect((await staff.refusal('requestLeave', overNewYear)).message).toContain(
    '2 days of Annual leave left in 2027, and this needs 3',
  );

  await office.grant(3);
  expect((await staff.call('requestLeave', overNewYear)).days).toBe(7);
  expect((await annualBalance(staff, 2026)).pendingDays).toBe(4);
  expect((await annualBalance(staff, 2027)).pendingDays).toBe(3);
});

test('December leave that is approved in January is charged to December’s year', async ({
  company,
  team: { staff, manager },
  office,
}) => {
  await office.grant(5, { year: 2026 });
  await company.travelTo('2026-12-21T09:00:00+08:00');
  const leave = await staff.call('requestLeave', office.leave('2026-12-30'));
  await company.travelTo('2027-01-07T09:00:00+08:00');
  await manager.call('approveRequest', about(leave));
  expect((await annualBalance(staff, 2026)).usedDays).toBe(1);
  expect(await annualBalance(staff)).toMatchObject({ year: 2027, usedDays: 0 });
});

test('of four one-day requests at once with 3 days left, three go pending', async ({
  team: { staff },
  office,
}) => {
  await office.grant(3);
  const asking = ['08', '09', '10', '11'].map((date) =>
    staff.send('requestLeave', office.leave(`2027-02-${date}`)),
  );
  expect(await statusesOf(asking)).toEqual([200, 200, 200, 422]);
  expect((await annualBalance(staff)).pendingDays).toBe(3);
});

test('approved leave that is cancelled twice gives its days and dates back once', async ({
  team: { staff, manager },
  office,
}) => {
  await office.grant(5);
  const week = office.leave('2027-03-01', '2027-03-05');
  const { id } = await manager.call('approveRequest', about(await staff.call('requestLeave', week)));
  const cancel = (person) => person.send('callOffLeave', { params: { id } });
  expect((await cancel(manager)).status).toBe(404);
  expect(await statusesOf([cancel(staff), cancel(staff)])).toEqual([200, 409]);
  expect(await annualBalance(staff)).toMatchObject({ entitledDays: 5, usedDays: 0, pendingDays: 0 });
  expect((await staff.call('requestLeave', week)).status).toBe('pending');
});

test('approved leave is cancelled only before its first day, and pending leave at any time', async ({
  company,
  team: { staff, manager },
  office,
}) => {
  await office.grant(5);
  const ask = (date) => staff.call('requestLeave', office.leave(date));
  const past = await ask('2027-01-25');
  const started = await manager.call('approveRequest', about(await ask('2027-02-08')));
  const tomorrow = await manager.call('approveRequest', about(await ask('2027-02-09')));

  await company.travelTo('2027-02-08T00:00:00+08:00');
  const cancel = async ({ id }) => (await staff.send('callOffLeave', { params: { id } })).status;
  expect([await cancel(past), await cancel(started), await cancel(tomorrow)]).toEqual([200, 409, 200]);
});

test('leave of any type may not overlap pending leave, and may touch it', async ({
  team: { staff },
  office,
}) => {
  await office.grant(5);
  await office.grant(10, { leaveTypeId: office.sick });
  await staff.call('requestLeave', office.leave('2027-02-08', '2027-02-12'));
  const sick = (first, last) =>
    office.leave(`2027-02-${first}`, `2027-02-${last}`, { leaveTypeId: office.sick });

  for (const asked of [sick('09', '11'), sick('05', '15'), sick('12', '15'), sick('05', '08')]) {
    expect((await staff.refusal('requestLeave', asked)).message).toBe(
      'This overlaps your pending leave of 8 – 12 Feb 2027',
    );
  }
  expect((await staff.call('requestLeave', sick('13', '15'))).days).toBe(1);
  expect((await staff.call('requestLeave', sick('05', '07'))).days).toBe(1);
});

test('dates that make no leave are refused, each with its reason', async ({ team: { staff }, office }) => {
  await office.grant(5);
  const codeOf = async (...asked) => (await staff.refusal('requestLeave', office.leave(...asked))).code;
  expect(await codeOf('2027-02-13', '2027-02-13', { halfDay: true })).toBe('no_working_days');
  expect(await codeOf('2027-02-08', '2027-02-09', { halfDay: true })).toBe('half_day_range');
  expect(await codeOf('2027-02-09', '2027-02-08')).toBe('end_before_start');
  expect(await codeOf('2027-01-04', '2026-12-28')).toBe('end_before_start');
  expect(await codeOf('2000-01-01', '2100-12-31')).toBe('too_long');
  expect(await codeOf('2027-02-30')).toBe('malformed');
  expect(await codeOf('2027-02-08', '2027-02-08', { leaveTypeId: staff.id })).toBe('unknown_leave_type');
});

test('a holiday is not counted, and a request keeps the count that it was submitted with', async ({
  team: { staff, manager },
  office,
}) => {
  await office.grant(10);
  await office.admin.call('addHoliday', { body: { date: '2027-02-08', name: 'Spring Festival' } });
  expect((await staff.refusal('requestLeave', office.leave('2027-02-08'))).code).toBe('no_working_days');
  const week = await staff.call('requestLeave', office.leave('2027-02-08', '2027-02-12'));
  expect(week.days).toBe(4);

  await office.admin.call('addHoliday', { body: { date: '2027-02-09', name: 'Founding Day' } });
  expect((await manager.call('approveRequest', about(week))).days).toBe(4);
  expect((await annualBalance(staff)).usedDays).toBe(4);
});
