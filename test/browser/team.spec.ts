import { workSite } from '../server/attendance-steps';
import { leaveOffice } from '../server/leave-steps';
import { about, ON_SITE } from '../server/steps';
import { expect, test } from './fixtures';

test('My team shows who is on which site, who is off, and the month’s leave', async ({
  company,
  team,
  phoneOf,
}) => {
  const driver = await company.hire({ displayName: 'Crane Driver', managerId: team.manager.id });
  await (await workSite(company)).clockIn(team.staff, '2027-02-01 08:05');
  const { grant, leave } = await leaveOffice(company);
  await grant(10);
  const request = await driver.call(
    'requestLeave',
    leave('2027-02-01', '2027-02-03', { reason: 'Moving house' }),
  );
  await team.manager.call('approveRequest', about(request));
  await team.staff.call('requestLeave', leave('2027-03-02'));

  const phone = await phoneOf(team.manager);
  await phone.tap('My team');
  await phone.sees(/North Yard.*Site WorkerSince 08:05/);
  await phone.sees(/Off today.*Crane DriverOn leave until 3 Feb 2027/);

  await phone.tap('Calendar', 'tab');
  await phone.tap('Wednesday 3 Feb 2027, 1 off', 'radio');
  await phone.sees(/Crane Driver1 – 3 Feb 2027/);
  await phone.doesNotSee('Moving house');
  await phone.tap('Thursday 4 Feb 2027', 'radio');
  await phone.sees('Nobody is on leave');
  await phone.tap('Next month');
  await phone.tap('Tuesday 2 Mar 2027, 1 pending', 'radio');
  await expect(phone.control(/Site Worker.*Pending/i)).toBeVisible();
});

test('a manager sees what is doubtful in a report’s attendance, and accepts a mocked record', async ({
  company,
  team,
  phoneOf,
}) => {
  const site = await workSite(company);
  await site.work(team.staff, '2027-01-29 08:00', '2027-01-29 17:00', { mocked: true });
  await site.at('2027-02-01 09:00');
  const browser = await phoneOf(team.staff, '/clock');
  await browser.sees('In range');
  await browser.tap('Clock in');
  await browser.sees(/^Open$/);
  await site.at('2027-02-01 12:00');
  await team.staff.call('clockOut', { body: { ...ON_SITE, lat: 1.4 } });

  const phone = await phoneOf(team.manager, '/team');
  await phone.tap(/Site Worker/);
  await expect(phone.control(/09:00 – 12:00.*From a browser.*Ended off site/i)).toBeVisible();
  await expect(phone.control(/08:00 – 17:00.*Simulated location/i)).toBeVisible();

  await phone.tap('Back');
  await phone.tap(/To review/, 'tab');
  await phone.tap(/Site Worker.*Simulated location/i);
  await phone.tap('Accept 9 h');
  await phone.sees('Nothing to review');
});
