import { expect, test } from './fixtures';

test('acceptance 8: 18:00 to 21:30 shows 3.50 hours, and an end of 17:00 is rejected', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff);
  await phone.tap('Overtime');
  await phone.tap('Request overtime');
  await phone.type('Start time', '18:00');
  await phone.type('End time', '21:30');
  await phone.sees('3.50 hours');

  await phone.type('End time', '17:00');
  await phone.tap('Submit');
  await phone.sees('The end time must be after 18:00');
  await phone.sees('Check the marked fields');
  expect((await team.staff.call('listOvertime')).items).toEqual([]);

  await phone.type('End time', '21:30');
  await phone.tap('Submit');
  await expect(phone.control(/1 Feb 2027.*3\.50 hours.*Pending/i)).toBeVisible();
});

test('a night at a site needs "Ends next day", and its date then takes no other request', async ({
  company,
  team,
  phoneOf,
}) => {
  await company.addSite();
  const phone = await phoneOf(team.staff, '/overtime');
  await phone.tap('Request overtime');
  await phone.type('Start time', '22:00');
  await phone.type('End time', '02:00');
  await phone.sees('unless it ends next day');
  await phone.tap('Ends next day', 'switch');
  await phone.sees('4.00 hours');
  await phone.doesNotSee('unless it ends next day');
  await phone.tap('North Yard', 'radio');
  await phone.tap('Submit');
  await phone.sees('4.00 hours more are pending');

  await phone.tap('Request overtime');
  await phone.tap('Submit');
  await phone.sees('You already have an overtime request for 1 Feb 2027');
  expect((await team.staff.call('listOvertime')).items).toMatchObject([{ hours: 4, siteName: 'North Yard' }]);
});
