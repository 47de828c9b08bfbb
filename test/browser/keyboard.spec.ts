import { fundWallet, submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

const MAX_TAB_PRESSES = 60;

/** Presses Tab until `locator` has the focus. */
async function tabTo(locator) {
  await expect(locator).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

async function activateByKeyboard(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}

async function typeByKeyboard(locator, text) {
  await tabTo(locator);
  await locator.page().keyboard.type(text);
}

function getRailButton(page, name) {
  return page.getByRole('navigation').getByRole('button', { name });
}

test('an administrator adds a person with the keyboard alone', async ({ company, team, phoneOf }) => {
  const admin = await company.hire({ roles: ['admin'] });
  const { page, control, field, sees } = await phoneOf(admin);

  await activateByKeyboard(getRailButton(page, 'Admin settings'));
  await activateByKeyboard(control(/^People/));
  await activateByKeyboard(control('New person'));
  await typeByKeyboard(field('Name'), 'New Starter');
  await typeByKeyboard(field('Work e-mail'), 'starter@example.com');
  await activateByKeyboard(control(/^Manager/));
  await activateByKeyboard(page.getByRole('dialog').getByRole('button', { name: /Line Manager/ }));
  await activateByKeyboard(control('Finance', 'switch'), 'Space');
  await activateByKeyboard(control('Add person'));

  await sees('New Starter added');
  expect((await admin.call('listUsers', { query: { q: 'starter' } })).items).toMatchObject([
    { managerId: team.manager.id, roles: ['staff', 'finance'] },
  ]);
});

test('a manager rejects a claim with the keyboard alone', async ({ team, phoneOf }) => {
  await submitClaim(team.staff);
  const { page, control, field, sees } = await phoneOf(team.manager);

  await activateByKeyboard(getRailButton(page, 'Approvals'));
  await activateByKeyboard(control(/SGD 120\.00/));
  await typeByKeyboard(field('Comment'), 'Wrong receipt');
  await activateByKeyboard(control('Reject'));

  await sees('Nothing to decide');
  expect((await team.staff.call('listClaims')).items).toMatchObject([{ status: 'rejected' }]);
});

test('finance pays a run with the keyboard alone', async ({ team, phoneOf }) => {
  await fundWallet(team, '120');
  await team.staff.call('requestWithdrawal', { body: { amount: '100' } });
  const { page, control, sees } = await phoneOf(team.finance);

  await activateByKeyboard(getRailButton(page, 'Payouts'));
  await activateByKeyboard(control(/Site Worker/, 'checkbox'), 'Space');
  await activateByKeyboard(control('Start a run of SGD 100.00'));
  await activateByKeyboard(control('Mark paid'));
  await typeByKeyboard(page.getByRole('dialog').getByRole('textbox'), 'FEB-01');
  await activateByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Mark paid' }));

  await sees('Marked paid: SGD 100.00');
});

test('opening a screen moves the focus into it', async ({ team, phoneOf }) => {
  const { page, control, sees } = await phoneOf(team.staff);

  await activateByKeyboard(getRailButton(page, 'Claims'));
  await sees('No claims yet');
  await page.keyboard.press('Tab');

  await expect(control('Back')).toBeFocused();
});

test.describe('a dialog', () => {
  async function openWithdrawDialog(team, phoneOf) {
    await fundWallet(team, '120');
    const phone = await phoneOf(team.staff, '/wallet/withdraw');
    await typeByKeyboard(phone.field('Amount'), '100');
    await activateByKeyboard(phone.control('Continue'));
    await phone.sees('Withdraw SGD 100.00?');
    return phone;
  }

  test('takes the focus and keeps it through a full Tab cycle', async ({ team, phoneOf }) => {
    const { page } = await openWithdrawDialog(team, phoneOf);

    for (let pressCount = 0; pressCount < 8; pressCount++) {
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
      await page.keyboard.press('Tab');
    }
  });

  test('closes on Escape and returns the focus to its button', async ({ team, phoneOf }) => {
    const { page, control } = await openWithdrawDialog(team, phoneOf);

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(control('Continue')).toBeFocused();
  });
});
