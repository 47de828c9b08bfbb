import { leaveOffice } from '../server/leave-steps';
import { submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

// Each test starts on Home. Every `tap` call and every click that focuses a field counts as one tap.

test('clocking in takes 2 taps, and picks the nearest site', async ({ company, team, phoneOf }) => {
  await company.addSite({ name: 'Far Depot', lat: 1.301 });
  await company.addSite({ name: 'North Yard' });
  const phone = await phoneOf(team.staff);

  await phone.tap('Clock in');
  await phone.sees('Far Depot');
  await phone.tap('Clock in');

  await expect(phone.control('Clock out')).toBeVisible();
  expect((await team.staff.call('getHome')).attendance).toMatchObject({ siteName: 'North Yard' });
});

test('a claim with one camera photo takes 7 taps, and is dated today', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff);

  await phone.tap('Claims');
  await phone.tap('New claim');
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await phone.field('Amount').click();
  await phone.page.keyboard.type('12.50');
  await phone.tap('Meals', 'radio');
  await phone.tap('Submit');

  await phone.sees('Claim submitted');
  expect((await team.staff.call('listClaims')).items).toMatchObject([
    { status: 'pending', amount: '12.50', category: 'meals', expenseDate: '2027-02-01' },
  ]);
});

test('a new claim defaults to the category of the last one', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.tap('New claim');
  await phone.addPhotos();
  await phone.type('Amount', '80');
  await phone.tap('Lodging', 'radio');
  await phone.tap('Submit');
  await phone.sees('Claim submitted');

  await phone.tap('New claim');

  await expect(phone.control('Lodging', 'radio')).toBeChecked();
});

test('leave on the next working day takes 3 taps', async ({ company, team, phoneOf }) => {
  await (await leaveOffice(company)).grant(5);
  const phone = await phoneOf(team.staff);

  await phone.tap('Leave');
  await phone.tap('Request leave');
  await phone.tap('Submit');

  await phone.sees('1 day of leave requested');
  expect((await team.staff.call('listLeaveRequests')).items).toMatchObject([
    { status: 'pending', startDate: '2027-02-02', days: 1 },
  ]);
});

test('leave on another day needs only its start date', async ({ company, team, phoneOf }) => {
  await (await leaveOffice(company)).grant(5);
  const phone = await phoneOf(team.staff, '/leave/new');

  await phone.type('Start date', '2027-02-10');

  await expect(phone.field('End date')).toHaveValue('2027-02-10');
});

test('approving takes 3 taps', async ({ team, phoneOf }) => {
  await submitClaim(team.staff);
  const phone = await phoneOf(team.manager);

  await phone.tap('Approvals, 1 waiting');
  await phone.tap(/SGD 120\.00/);
  await phone.tap('Approve SGD 120.00');

  await phone.sees('Nothing to decide');
  expect((await team.staff.call('getWallet')).available).toBe('120.00');
});
