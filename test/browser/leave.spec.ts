import { annualBalance, leaveOffice } from '../server/leave-steps';
import { about } from '../server/steps';
import { test as base, expect } from './fixtures';

const test = base.extend({ office: async ({ company }, provide) => provide(await leaveOffice(company)) });

const leaveOf = async (person) => (await person.call('listLeaveRequests')).items;

test('acceptance 7: Monday to Friday is 5 days and goes pending, and the next Monday is refused', async ({
  team,
  office,
  phoneOf,
}) => {
  await office.grant(5);
  const phone = await phoneOf(team.staff);
  await phone.tap('Leave');
  await phone.sees(/Annual5 days left/);
  await phone.tap('Request leave');
  await phone.type('Start date', '2027-02-08');
  await phone.type('End date', '2027-02-12');
  await phone.sees(/Working days5 days/);
  await phone.tap('Submit');
  await expect(phone.control(/8 – 12 Feb 2027.*5 days.*Pending/i)).toBeVisible();

  await phone.tap('Request leave');
  await phone.type('Start date', '2027-02-15');
  await phone.type('Reason (optional)', 'One more day');
  await phone.sees('1 day short');
  await phone.tap('Submit');
  await phone.sees('Insufficient balance: you have 0 days of Annual leave left in 2027');
  await expect(phone.field('Reason (optional)')).toHaveValue('One more day');
  expect(await leaveOf(team.staff)).toMatchObject([{ days: 5, status: 'pending' }]);
});

test('acceptance 10: an approver’s own pending leave is not in their inbox', async ({
  team,
  office,
  phoneOf,
}) => {
  await office.grant(5);
  await team.staff.call('requestLeave', office.leave('2027-02-08'));
  const phone = await phoneOf(team.manager);
  for (const button of ['Leave', 'Request leave', 'Submit']) await phone.tap(button);
  await expect(phone.control(/2 Feb 2027.*1 day.*Pending/i)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Approvals, 1 waiting');
  await phone.sees('8 Feb 2027');
  await phone.doesNotSee('2 Feb 2027');
  await phone.tap(/Site Worker/);
  await phone.tap('Approve 1 day');
  await phone.sees('Nothing to decide');
  expect(await leaveOf(team.manager)).toMatchObject([{ status: 'pending' }]);
});

test('the form counts half days and names holidays without asking the server', async ({
  team,
  office,
  phoneOf,
}) => {
  await office.grant(5);
  await office.admin.call('addHoliday', { body: { date: '2027-02-09', name: 'Founding Day' } });
  const phone = await phoneOf(team.staff, '/leave/new');
  await phone.sees(/Working days1 day/);
  // From here on these requests stay pending, so every count below is computed in the app.
  await phone.page.route(/api\/(leave|holidays)/, () => undefined);

  await phone.type('Start date', '2027-02-13');
  await phone.sees('These dates hold no working days');
  await phone.type('Start date', '2027-02-08');
  await phone.type('End date', '2027-02-12');
  await phone.sees(/Working days4 daysThen left in 20271 day/);
  await phone.sees('Not counted: Founding Day (9 Feb 2027)');
  await phone.tap('Half day', 'switch');
  await phone.sees('A half day needs the same start and end date');
  await phone.type('Start date', '2027-02-12');
  await phone.sees(/Working days0\.5 days/);
  await phone.doesNotSee(/A half day needs|no working days/);
});

test('across New Year the form shows what each year would have left', async ({ team, office, phoneOf }) => {
  await office.grant(5, { year: 2026 });
  await office.grant(2);
  const phone = await phoneOf(team.staff, '/leave/new');
  await phone.type('Start date', '2026-12-28');
  await phone.type('End date', '2027-01-05');
  await phone.sees(/Working days7 daysThen left in 20261 dayThen left in 20271 day short/);
});

test('cancelling approved leave gives its days back', async ({ team, office, phoneOf }) => {
  await office.grant(5);
  const week = await team.staff.call('requestLeave', office.leave('2027-03-01', '2027-03-05'));
  await team.manager.call('approveRequest', about(week));
  const phone = await phoneOf(team.staff, '/leave');
  await phone.sees(/Annual0 days left/);
  await phone.tap(/1 – 5 Mar 2027/);
  await phone.tap('Cancel leave');
  await phone.tap('Cancel it');
  await phone.doesNotSee('Cancel leave');
  await phone.tap('Back');
  await phone.sees(/Annual5 days left/);
});

for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a day of leave is the same date everywhere', async ({ team, office, phoneOf }) => {
      await office.grant(5);
      const phone = await phoneOf(team.staff, '/leave');
      expect(await phone.page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
        timezoneId,
      );
      await phone.tap('Request leave');
      await expect(phone.field('Start date')).toHaveValue('2027-02-02');
      await phone.type('Start date', '2027-02-08');
      await phone.tap('Submit');
      await expect(phone.control(/ 8 Feb 2027.*1 day/)).toBeVisible();
      expect(await leaveOf(team.staff)).toMatchObject([{ startDate: '2027-02-08', endDate: '2027-02-08' }]);
    });
  });
}

test('an administrator adds a type, and sets its days for everyone and for one person', async ({
  team,
  office,
  phoneOf,
}) => {
  const phone = await phoneOf(office.admin, '/admin');
  await phone.tap(/Leave types/);
  await phone.tap('New leave type');
  await phone.type('Name', 'Study');
  await phone.tap('Add leave type');
  await expect(phone.control(/Study.*Paid/)).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/Entitlements Days by type/);
  await phone.tap('Study', 'radio');
  await phone.tap('Set for everyone');
  await phone.type('Days', '3');
  await phone.tap('Save');
  await expect(phone.control(/Line Manager.*3 days/)).toBeVisible();

  const studyOf = async (person) =>
    (await person.call('listLeaveBalances')).items.find(({ name }) => name === 'Study');
  const { leaveTypeId } = await studyOf(team.staff);
  await team.staff.call('requestLeave', office.leave('2027-02-08', '2027-02-09', { leaveTypeId }));
  await phone.tap(/Site Worker/);
  await phone.type('Days', '1,5');
  await phone.tap('Save');
  await phone.sees('Site Worker has 2 days used or pending in 2027');
  await phone.page.reload();
  await phone.type('Days', '4,5');
  await phone.tap('Save');
  await phone.sees('4.5 days set for Site Worker');
  expect([await studyOf(team.staff), await studyOf(team.manager)]).toMatchObject([
    { entitledDays: 4.5 },
    { entitledDays: 3 },
  ]);
});

test('an administrator adds and removes a holiday, which staff see meanwhile', async ({
  team,
  office,
  phoneOf,
}) => {
  const desk = await phoneOf(office.admin, '/admin/holidays');
  await desk.sees('No holidays in 2027');
  await desk.tap('New holiday');
  await desk.type('Name', 'Founding Day');
  await desk.type('Date', '2028-02-09');
  await desk.tap('Add holiday');
  await desk.sees('Wednesday');

  const phone = await phoneOf(team.staff, '/leave');
  await phone.tap(/Company holidays/);
  await phone.sees('No holidays in 2027');
  await phone.tap('Next year');
  await phone.sees('Founding Day');

  await desk.tap('Remove Founding Day');
  await desk.tap('Remove');
  await desk.sees('No holidays in 2028');
});

test('year end copies and carries over after a preview, and finds nothing to do a second time', async ({
  team,
  office,
  phoneOf,
}) => {
  await office.grant(7, { year: 2026 });
  await team.staff.call('requestLeave', office.leave('2026-12-07', '2026-12-11'));
  const phone = await phoneOf(office.admin, '/admin/year-end');
  await phone.tap('Preview the copy');
  await phone.sees('These entitlements will be set for 2027');
  await phone.tap('Copy 4 entitlements');

  await phone.type('Cap in days', '5');
  await phone.tap('Preview the carry-over');
  await phone.sees(/Site WorkerAnnual leave2 days/);
  await phone.tap('Carry over for 4 people');

  for (const step of ['Preview the copy', 'Preview the carry-over']) {
    await phone.tap(step);
    await phone.sees('Nothing to change');
    await phone.tap('Back');
  }
  expect((await annualBalance(team.manager)).entitledDays).toBe(12);
  await (await phoneOf(team.staff, '/leave')).sees(/2 days carried from 20269 days left/);
});

test('on 31 December the form skips a holiday on 1 January', async ({ company, team, office, phoneOf }) => {
  await company.travelTo('2026-12-31T09:00:00+08:00');
  await office.admin.call('addHoliday', { body: { date: '2027-01-01', name: 'New Year’s Day' } });
  const phone = await phoneOf(team.staff, '/leave/new');
  await expect(phone.field('Start date')).toHaveValue('2027-01-04');
});

test('the inbox row shows the reason for the leave', async ({ team, office, phoneOf }) => {
  await office.grant(5);
  await team.staff.call('requestLeave', office.leave('2027-02-08', '2027-02-08', { reason: 'Moving house' }));
  const phone = await phoneOf(team.manager, '/approvals');
  await phone.sees('Moving house');
});
