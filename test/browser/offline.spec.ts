import { addLead } from '../server/leads';
import { about, submitClaim } from '../server/steps';
import { expect, test } from './fixtures';
import { dropNextResponse } from './network';

const airplaneMode = ({ page }, isOn) => page.context().setOffline(isOn);
const claimsOf = async (person) => (await person.call('listClaims')).items;

const storedOn = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('lanyard'));
    return {
      keys: Object.keys(localStorage),
      photos: await result(database.transaction('photos').objectStore('photos').count()),
    };
  });

test('acceptance 12: in airplane mode Submit is disabled and the draft is saved locally', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.sees('No claims yet');
  await airplaneMode(phone, true);
  await phone.tap('New claim');
  await phone.addPhotos(2);
  await phone.type('Amount', '40');
  await expect(phone.control('Submit')).toBeDisabled();
  await phone.sees('You are offline');
  await phone.tap('Save draft');
  await phone.sees('Only on this phone');
  expect(await claimsOf(team.staff)).toEqual([]);

  await airplaneMode(phone, false);
  await phone.doesNotSee(/Only on this phone|^Offline$/);
  await phone.sees('SGD 40.00');
  expect(await claimsOf(team.staff)).toMatchObject([
    { status: 'draft', amount: '40.00', photoIds: { length: 2 } },
  ]);
});

test('a draft and its photos outlive a kill, and lists come back from the cache', async ({
  team,
  phoneOf,
}) => {
  await submitClaim(team.staff, { description: 'From before' });
  const phone = await phoneOf(team.staff, '/claims');
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('cache') ?? ''))
    .toContain('From before');
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.tap('New claim');
  await phone.addPhotos(2);
  await phone.type('Description', 'Half a sent');

  await phone.open('/claims');
  await phone.sees(/^Offline$/);
  await phone.sees('From before');
  await phone.tap(/Half a sent/);
  await expect(phone.page.locator('img[src^="blob:"]')).toHaveCount(2);
});

for (const path of ['/claims', '/requests']) {
  test(`a status tab of ${path} that is first opened offline shows its cached rows`, async ({
    team,
    phoneOf,
  }) => {
    await submitClaim(team.staff, { amount: '11' });
    await team.manager.call('approveRequest', about(await submitClaim(team.staff, { amount: '22' })));
    const phone = await phoneOf(team.staff, path);
    await phone.sees('SGD 11.00');
    await airplaneMode(phone, true);
    await phone.tap('Approved', 'tab');
    await phone.doesNotSee('SGD 11.00');
    await phone.sees('SGD 22.00');
  });
}

test('a pipeline stage that is first opened offline shows its cached leads', async ({ team, phoneOf }) => {
  await addLead(team.staff, { company: 'Harbour Cranes', stage: 'proposal' });
  const phone = await phoneOf(team.staff, '/leads');
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('cache') ?? ''))
    .toContain('Harbour Cranes');
  await airplaneMode(phone, true);
  await phone.tap(/^Proposal/, 'tab');
  await phone.sees('Harbour Cranes');
});

test('a submission whose answer is lost is filed once', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await dropNextResponse(phone.page, '**/submit');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  await phone.tap('Submit');
  await phone.sees(/offline|cannot be reached/);
  await phone.tap('Submit');
  await phone.sees('Claim submitted');
  expect(await claimsOf(team.staff)).toMatchObject([{ status: 'pending' }]);
});

test('the code screen covers an open form, which is there again afterwards', async ({
  company,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  company.wait(30 * 60_000);
  await phone.tap('Submit');
  await phone.sees('•••• 0002');
  await phone.doesNotSee('New claim');

  await phone.type('Code', company.lastCode(team.staff));
  await expect(phone.field('Amount')).toHaveValue('40');
  await phone.doesNotSee('Confirm it is you');
  await phone.tap('Submit');
  await phone.sees('Claim submitted');
});

test('a 401 returns to Sign-in and clears the lists, and the draft waits for its owner', async ({
  company,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  await company.db.deleteFrom('sessions').execute();
  await phone.tap('Submit');
  await phone.sees('Your session has ended');
  expect((await storedOn(phone)).keys).toEqual([expect.stringMatching(/^draft/)]);

  await phone.open('/claims');
  await phone.passWorkAccount(team.staff);
  await phone.sees('•••• 0002');
  await phone.type('Code', company.lastCode(team.staff));
  await phone.sees('SGD 40.00');
});

test('signing out offline warns of drafts, wipes the device, and ends the session once it can', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.addPhotos();
  await airplaneMode(phone, true);
  await phone.tap('Save draft');
  await phone.tap('Profile', 'tab');
  await phone.tap('Sign out');
  await phone.sees('Sign out and lose 1 draft?');
  await phone.tap('Sign out');
  await phone.sees('Signing in needs a signal');
  await expect.poll(() => storedOn(phone)).toEqual({ keys: ['sign-out-owed'], photos: 0 });

  await airplaneMode(phone, false);
  await expect.poll(() => storedOn(phone)).toEqual({ keys: [], photos: 0 });
  expect(await phone.page.evaluate(async () => (await fetch('/api/me')).status)).toBe(401);
});

test('without location a claim is blocked with help and still saves, and without the camera the gallery works', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions([]);
  await phone.tap('New claim');
  await phone.tap('Camera');
  await phone.sees('Lanyard cannot use the camera');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  await phone.tap('Submit');
  await phone.sees('Location needed to verify this claim');
  await phone.sees('Allow location in your browser’s settings');

  await phone.tap('Save draft');
  await expect.poll(() => claimsOf(team.staff)).toMatchObject([{ status: 'draft' }]);
});
