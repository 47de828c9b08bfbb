import { digestsTo, resubmitClaim, runDigest } from '../server/approval-steps';
import { medicalBill } from '../server/leave-steps';
import { submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

test('three taps from Home approve a request and open the next, which a double tap does not decide', async ({
  team: { staff, manager },
  phoneOf,
}) => {
  await submitClaim(staff, { amount: '10' });
  await submitClaim(staff, { amount: '20' });
  const phone = await phoneOf(manager);
  await phone.tap('Approvals, 2 waiting');
  await phone.tap(/SGD 10\.00/);

  // The second half of the double tap comes at the worst moment: just as the next request's button appears.
  await phone.page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const next = document.querySelector<HTMLElement>('[aria-label="Approve SGD 20.00"]');
      if (!next) return;
      observer.disconnect();
      setTimeout(() => next.click());
    }).observe(document.body, { childList: true, subtree: true });
  });
  await phone.control('Approve SGD 10.00').dblclick();
  await expect(phone.control('Approve SGD 20.00')).toBeEnabled();
  await expect(phone.control('Approve SGD 20.00')).toHaveAttribute('aria-busy', 'false');
  expect((await staff.call('getWallet')).available).toBe('10.00');

  await phone.tap('Approve SGD 20.00');
  await phone.sees('Nothing to decide');
  expect((await staff.call('getWallet')).available).toBe('30.00');
});

test('the inbox puts medical first, filters by the kinds that I decide, and keeps what I have decided', async ({
  company,
  team: { staff, manager, finance },
  phoneOf,
}) => {
  await submitClaim(staff);
  await company.travelTo('2027-02-04T10:30:00+08:00');
  await staff.call('requestMedical', await medicalBill(staff, '300'));
  const phone = await phoneOf(manager, '/approvals');
  const rows = phone.page.getByRole('button', { name: /Site Worker/ });
  await expect(rows).toHaveText([/Medical funds.*Since 10:30/, /Meals claim.*Waiting 3 days/]);
  await expect(phone.page.getByRole('radio')).toHaveText([
    'All',
    'Claims',
    'Leave',
    'Overtime',
    'Medical',
    'Corrections',
  ]);

  await phone.tap('Claims', 'radio');
  await expect(rows).toHaveText([/Meals claim/]);
  await rows.click();
  await phone.tap('Approve SGD 120.00');
  await phone.sees('Nothing of this kind to decide');
  await phone.tap('Decided', 'tab');
  await expect(rows).toHaveText([/Meals claim.*Decided 4 Feb 2027.*Approved/]);

  const financePhone = await phoneOf(finance, '/approvals');
  await financePhone.sees('Nothing to decide');
  await expect(financePhone.page.getByRole('radio')).toHaveCount(0);
});

test('several are approved at once, and one that changed after it was ticked is skipped and named', async ({
  team: { staff, manager },
  phoneOf,
}) => {
  const [, changing] = await Promise.all(
    ['10', '40', '7', '7'].map((amount) => submitClaim(staff, { amount })),
  );
  const phone = await phoneOf(manager, '/approvals');
  await phone.tap('Approve several');
  await phone.tap('Tick all with no warning', 'checkbox');
  await expect(phone.control('Approve 2')).toBeEnabled();
  await phone.tap(/Possible duplicate/, 'checkbox');

  await resubmitClaim(staff, changing, { amount: '400' });
  await phone.tap('Approve 3');
  await phone.sees('2 requests approved, 1 skipped');
  await phone.sees('Meals claim from Site Worker (1 Feb 2027, SGD 40.00)');
  expect((await staff.call('getWallet')).available).toBe('17.00');
  await phone.tap('Close');
  await expect(phone.control(/SGD 400\.00/)).toBeVisible();
});

test('the link in the morning digest opens the inbox', async ({ company, team, phoneOf }) => {
  await submitClaim(team.staff);
  await runDigest(company, '2027-02-02T08:00:00+08:00');
  const [link] = digestsTo(company, team.manager)[0].text.match(/http\S+/);
  const phone = await phoneOf(team.manager, new URL(link).pathname);
  await expect(phone.control(/Site Worker.*Waiting 1 day/)).toBeVisible();
});
