import { leaveOffice } from '../server/leave-steps';
import { submitClaim } from '../server/steps';
import { expect, test } from './fixtures';
import { dropNextResponse, pauseRequests } from './network';
import { phoneOn } from './phone';

const SERVER_ERROR = { code: 'server_error', message: 'Something went wrong' };

/** Emits the event of a tab that becomes visible, which makes the app reload its data. */
function emitVisibilityChange({ page }) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
}

test('a request that is refused after Back is reported', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/leave');
  await phone.tap('Request leave');
  const resumeRequests = await pauseRequests(phone.page, '**/api/leave/requests');
  await phone.tap('Submit');
  await phone.tap('Back');
  await phone.doesNotSee('Start date');

  resumeRequests();

  await phone.sees('Insufficient balance');
});

test('Back during a claim’s upload submits the claim and leaves no draft', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.tap('New claim');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  const uploads = [];
  await phone.page.route('**/api/photos', (route) => void uploads.push(route));
  await phone.tap('Submit');
  await expect.poll(() => uploads.length).toBe(1);
  await phone.tap('Back');
  await phone.sees('Only on this phone');

  await uploads[0].continue();

  await expect(phone.control(/SGD 40\.00.*Pending/i)).toBeVisible();
  await phone.doesNotSee('Only on this phone');
  expect(uploads).toHaveLength(1);
});

test('Back during the upload of medical documents still files the request', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/medical');
  await phone.tap('Request funds');
  await phone.addPhotos(2);
  await phone.type('Amount', '300');
  const resumeRequests = await pauseRequests(phone.page, '**/api/photos');
  await phone.tap('Submit');
  await phone.tap('Back');
  await phone.doesNotSee('Documents');

  resumeRequests();

  await expect(phone.control(/SGD 300\.00.*Pending/i)).toBeVisible();
});

test('a clock-in whose response was lost shows no advice to try again above Clock out', async ({
  company,
  team,
  phoneOf,
}) => {
  await company.addSite();
  const phone = await phoneOf(team.staff, '/clock');
  await dropNextResponse(phone.page, '**/api/attendance/clock-in');

  await phone.tap('Clock in');

  await expect(phone.control('Clock out')).toBeEnabled();
  await phone.doesNotSee(/try again/i);
});

test('the leave form keeps its values when the year changes', async ({ company, team, phoneOf }) => {
  const office = await leaveOffice(company);
  await office.grant(5);
  await company.travelTo('2027-12-31T23:50:00+08:00');
  const phone = await phoneOf(team.staff, '/leave');
  await phone.tap('Request leave');
  await phone.type('Start date', '2027-12-30');
  await phone.type('Reason (optional)', 'Fever');

  await company.travelTo('2028-01-01T00:01:00+08:00');
  const homeResponse = phone.page.waitForResponse('**/api/home');
  await emitVisibilityChange(phone);
  await homeResponse;
  await phone.tap('Submit');

  await expect(phone.control(/30 Dec 2027.*Pending/i)).toBeVisible();
});

test('a tab drops its user’s form once someone else has signed in from another tab', async ({
  company,
  team,
  phoneOf,
}) => {
  const firstTab = await phoneOf(team.staff, '/claims/new');
  await firstTab.type('Description', 'Taxi to the clinic');
  const secondTab = phoneOn(await firstTab.page.context().newPage(), company);
  await secondTab.resume(team.finance);

  await emitVisibilityChange(firstTab);

  await expect(firstTab.field('Description')).toHaveValue('');
  expect((await team.finance.call('listClaims')).items).toEqual([]);
});

test('a medical request for most of the cap can be retried after a lost response', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/medical/new');
  await phone.addPhotos();
  await phone.type('Amount', '1500');
  await dropNextResponse(phone.page, '**/api/medical');
  await phone.tap('Submit');
  await phone.sees('SGD 500.00');

  await phone.tap('Submit');

  await phone.sees('SGD 1,500.00 requested');
  expect((await team.staff.call('listMedical')).items).toHaveLength(1);
});

test('Back asks before it discards an approver’s comment', async ({ team, phoneOf }) => {
  const claim = await submitClaim(team.staff);
  const phone = await phoneOf(team.manager, `/requests/claim/${claim.id}`);
  await phone.type('Comment', 'Which job was this for?');

  await phone.tap('Back');
  await phone.tap('Keep editing');

  await expect(phone.field('Comment')).toHaveValue('Which job was this for?');
});

test('one retry reloads every part of a screen that failed', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff);
  await phone.page.route(/\/api\/wallet/, (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
  await phone.tap(/^Wallet:/);
  await phone.sees('Your balance could not be loaded');
  await phone.sees('This could not be loaded');
  await phone.page.unrouteAll();

  await phone.tap('Try again');

  await phone.sees('Available balance');
  await phone.sees('Nothing in your wallet yet');
});

test('a receipt that fails to load says so', async ({ team, phoneOf }) => {
  const claim = await submitClaim(team.staff);
  const phone = await phoneOf(team.manager);
  await phone.page.route('**/api/photos/**', (route) => route.abort());
  await phone.open(`/requests/claim/${claim.id}`);
  await phone.sees('Not loaded');

  await phone.tap('Open photo 1');

  await phone.sees('This photo could not be loaded');
});
