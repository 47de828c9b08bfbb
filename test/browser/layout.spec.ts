import { about, submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

test('a dialog with a long e-mail address fits a 320-point screen', async ({ company, phoneOf }) => {
  const admin = await company.hire({ roles: ['admin'], email: `${'a'.repeat(60)}@example.com` });
  const phone = await phoneOf(admin, '/admin/people/new');
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.tap(/^Manager:/);
  await phone.sees(admin.email);
  await expect(phone.field('Search people')).toBeInViewport({ ratio: 1 });
});

test('Home shows a manager the approval count without scrolling', async ({ team, phoneOf }) => {
  await submitClaim(team.staff);
  const phone = await phoneOf(team.manager);
  await expect(phone.control('Approvals, 1 waiting')).toBeInViewport({ ratio: 1 });
});

test('a rejected request shows the reason without scrolling', async ({ team, phoneOf }) => {
  const claim = await submitClaim(team.staff);
  await team.manager.call('rejectRequest', about(claim, 'The receipt is unreadable'));
  const phone = await phoneOf(team.staff, `/requests/claim/${claim.id}`);
  await expect(phone.text('Line Manager: “The receipt is unreadable”')).toBeInViewport({ ratio: 1 });
});

test('a date field shows its value in the app’s date format', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/overtime/new');
  await phone.type('Date', '2027-01-28');
  await phone.field('Date').blur();
  await phone.sees('28 Jan 2027');
});

test('the side rail marks the feature that a nested screen belongs to', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/wallet/withdraw');
  await phone.page.setViewportSize({ width: 1280, height: 800 });
  await expect(phone.page.locator('[aria-current=page]')).toHaveAccessibleName('Wallet');
});
