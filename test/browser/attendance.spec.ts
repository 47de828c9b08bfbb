import { expect, test } from './fixtures';
import { dropNextResponse } from './network';

const standAt = ({ page }, latitude) =>
  page.context().setGeolocation({ latitude, longitude: 103.8, accuracy: 20 });

test('acceptance 2: clocking in 350 m from a 200 m site is refused', async ({ company, team, phoneOf }) => {
  await company.addSite();
  const phone = await phoneOf(team.staff);
  await standAt(phone, 1.3031476);
  await phone.tap('Clock in');
  await phone.sees('350 m away');
  await phone.tap('Clock in');

  await phone.sees('You are 350 m from the site (limit 200 m)');
  expect((await team.staff.call('listAttendance')).items).toEqual([]);
});

test('acceptance 3: clocking in 50 m away opens a record, and a second is blocked', async ({
  company,
  team,
  phoneOf,
}) => {
  await company.addSite();
  const otherPhone = await phoneOf(team.staff, '/clock');
  await otherPhone.sees('In range');
  const phone = await phoneOf(team.staff);
  await standAt(phone, 1.3004497);
  await phone.tap('Clock in');
  await phone.sees('50 m away');
  await phone.tap('Clock in');

  await phone.sees(/^Open$/);
  await expect(phone.control('Clock in')).toBeHidden();
  await otherPhone.tap('Clock in');
  await otherPhone.sees('You are already clocked in');

  company.wait(20 * 60_000);
  await phone.tap('Clock out');
  await phone.sees('09:00 – 09:20');
});

test('a clock-in whose response was lost is not replayed by the next clock-in', async ({
  company,
  team,
  phoneOf,
}) => {
  await company.addSite();
  const phone = await phoneOf(team.staff, '/clock');
  await dropNextResponse(phone.page, '**/api/attendance/clock-in');
  await phone.tap('Clock in');
  await phone.sees(/^Open$/);
  company.wait(10 * 60_000);
  await phone.tap('Clock out');
  await phone.sees('09:00 – 09:10');

  company.wait(10 * 60_000);
  await phone.tap('Clock in');
  await phone.sees('since 09:20');
  expect((await team.staff.call('listAttendance')).items).toMatchObject([
    { status: 'open' },
    { status: 'closed' },
  ]);
});
