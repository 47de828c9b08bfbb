import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { about, fundWallet, submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

test('acceptance 4: a claim with no photo shows an error on photos and is not pending', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff);
  await phone.tap('Claims');
  await phone.tap('New claim');
  await phone.type('Amount', '40');
  await phone.tap('Submit');

  await phone.sees('Add at least one receipt photo');
  expect((await team.staff.call('listClaims', { query: { status: 'pending' } })).items).toEqual([]);
  await phone.addPhotos();
  await phone.doesNotSee(/Add at least one receipt photo|Check the marked fields/);
});

test('acceptance 5: an approved claim of 120.00 fills the wallet, and 150 cannot be withdrawn', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff);
  await phone.tap('Claims');
  await phone.tap('New claim');
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await expect(phone.control('Remove photo 1')).toBeVisible();
  await phone.type('Amount', '120.00');
  await phone.tap('Submit');
  await phone.sees('Claim submitted');

  const manager = await phoneOf(team.manager);
  await manager.tap('Approvals, 1 waiting');
  await manager.tap(/Site Worker/);
  await manager.tap('Approve SGD 120.00');
  await manager.sees('Nothing to decide');

  await phone.tap('Back');
  await phone.tap('Wallet');
  await phone.sees(/Available balanceSGD 120\.00/);
  await phone.tap('Withdraw');
  await phone.type('Amount', '150');
  await phone.tap('Continue');
  await phone.sees('exceeds available balance');
  expect((await team.staff.call('getWallet')).available).toBe('120.00');
});

test('acceptance 6: a withdrawal that finance rejects returns to the balance', async ({ team, phoneOf }) => {
  await fundWallet(team, '120');
  const phone = await phoneOf(team.staff, '/wallet');
  await phone.tap('Withdraw');
  await phone.type('Amount', '100');
  await phone.tap('Continue');
  await phone.sees('Withdraw SGD 100.00?');
  await phone.tap('Withdraw');
  await phone.sees(/Available balanceSGD 20\.00/);

  const finance = await phoneOf(team.finance, '/approvals');
  await finance.tap(/Site Worker/);
  await finance.tap('Reject');
  await finance.sees('Add a comment to say why');
  await finance.type('Comment', 'The account is closed');
  await finance.tap('Reject');
  await finance.sees('Nothing to decide');

  await phone.page.reload();
  await phone.sees(/Available balanceSGD 120\.00/);
});

test('finance marks a withdrawal paid, with its reference', async ({ team, phoneOf }) => {
  await fundWallet(team, '120');
  const { id } = await team.staff.call('requestWithdrawal', { body: { amount: '100' } });
  const finance = await phoneOf(team.finance, `/requests/withdrawal/${id}`);
  await finance.tap('Mark SGD 100.00 paid');
  await finance.type('Bank reference (optional)', 'GIRO 42');
  await finance.tap('Mark paid');
  await finance.sees('Reference: GIRO 42');
});

test('when the third photo fails to go up, the form stays and a retry sends only that one', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  let uploads = 0;
  await phone.page.route('**/api/photos', (route) =>
    ++uploads === 3 ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await phone.addPhotos(3);
  await phone.type('Amount', '12,50');
  await phone.tap('Submit');
  await phone.sees('Something went wrong on our side');
  expect((await team.staff.call('listClaims')).items).toEqual([]);

  await phone.tap('Submit');
  await phone.sees('Claim submitted');
  expect(uploads).toBe(4);
  expect((await team.staff.call('listClaims')).items).toMatchObject([
    { amount: '12.50', photoIds: { length: 3 } },
  ]);
});

test('a pending claim goes back to draft, where it is edited and deleted', async ({ team, phoneOf }) => {
  await submitClaim(team.staff);
  const phone = await phoneOf(team.staff, '/claims');
  await phone.tap(/Meals claim/);
  await phone.tap('Withdraw to draft');
  await phone.tap('Withdraw');
  await phone.tap('Edit draft');
  await phone.type('Amount', '99');
  await phone.tap('Save draft');
  await expect
    .poll(async () => (await team.staff.call('listClaims')).items)
    .toMatchObject([{ amount: '99.00' }]);

  await phone.doesNotSee('Only on this phone');
  await phone.tap(/SGD 99\.00/);
  await phone.tap('Delete draft');
  await phone.tap('Delete');
  await phone.sees('No claims yet');
});

test('a rejected claim is copied to a new draft and submitted again', async ({ team, phoneOf }) => {
  const claim = await submitClaim(team.staff);
  await team.manager.call('rejectRequest', about(claim, 'Which job?'));
  const phone = await phoneOf(team.staff, `/requests/claim/${claim.id}`);
  await phone.sees('“Which job?”');
  await phone.tap('Copy to a new draft');
  await phone.tap('Submit');
  await phone.sees('Claim submitted');
  expect((await team.staff.call('listClaims')).items.map(({ status }) => status).sort()).toEqual([
    'pending',
    'rejected',
  ]);
});

test('when no fix arrives in 20 s, the form gives advice and the draft still saves', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.page.clock.install();
  await phone.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {
      window.isFixRequested = true;
    };
  });
  await phone.tap('New claim');
  await phone.page.waitForFunction(() => window.isFixRequested);
  await phone.page.clock.fastForward(20_000);
  await phone.sees('Move outdoors or near a window');

  await phone.type('Amount', '40');
  await phone.tap('Save draft');
  await expect
    .poll(() => team.staff.call('listClaims'))
    .toMatchObject({ items: [{ status: 'draft', amount: '40.00' }] });
});

test('a shutter tap before the camera’s first frame still takes the photo', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.tap('Camera');
  const video = phone.page.locator('video');
  await video.evaluate((element) => {
    Object.defineProperty(element, 'readyState', { value: element.HAVE_NOTHING, configurable: true });
  });

  await phone.tap('Take photo');
  await video.evaluate((element) => delete element.readyState);

  await expect(phone.control('Remove photo 1')).toBeVisible();
});

test('Submit waits for a photo that is still being compressed', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.addPhotos();
  await phone.type('Amount', '40');
  await phone.page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const resumed = new Promise((resolve) => (window.resumeEncoding = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      void resumed.then(() => toBlob.apply(this, args));
    };
  });
  await phone.chooseFiles('Gallery', [
    { name: 'second.jpg', mimeType: 'image/jpeg', buffer: await drawReceipt() },
  ]);

  await phone.tap('Submit');
  await phone.page.evaluate(() => window.resumeEncoding());

  await phone.sees('Claim submitted');
  expect((await team.staff.call('listClaims')).items[0].photoIds).toHaveLength(2);
});
