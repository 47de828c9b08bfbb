import { approvedMedical, waitingWithdrawal } from '../server/payout-steps';
import { fundWallet } from '../server/steps';
import { expect, test } from './fixtures';
import { downloadCsv } from './flows';

test('finance ticks payouts into a run, exports it, takes one out and marks the rest paid', async ({
  team,
  phoneOf,
}) => {
  for (const amount of ['10.10', '20.20', '99']) await waitingWithdrawal(team, amount);
  await approvedMedical(team, '300');
  const phone = await phoneOf(team.finance);
  await phone.tap('Payouts');
  for (const amount of [/10\.10/, /20\.20/, /300\.00/]) await phone.tap(amount, 'checkbox');
  await phone.tap('Start a run of SGD 330.30');

  const { name, rows } = await downloadCsv(phone, 'Export');
  expect(name).toBe('payment-run-1.csv');
  expect(rows.map((row) => row.Amount)).toEqual(['10.10', '20.20', '300.00']);
  await phone.sees('Exported by Finance Officer');

  await phone.page.reload();
  await phone.tap('Take out SGD 20.20 for Site Worker');
  await phone.sees('Go on only if the bank has not sent this money');
  await phone.tap('Take out');
  await phone.sees('SGD 310.10');
  await phone.tap('Mark paid');
  await phone.type('Bank reference (optional)', 'GIRO 7');
  await phone.tap('Mark paid');
  await phone.sees('Paid by Finance Officer');
  await phone.sees('GIRO 7');
  expect((await team.finance.call('listPayouts')).payable).toEqual({ count: 2, total: '119.20' });
});

test('finance pays one medical amount without reading what it was for', async ({ team, phoneOf }) => {
  await approvedMedical(team, '300');
  const phone = await phoneOf(team.finance, '/payouts');
  await phone.tap('Open SGD 300.00 for Site Worker');
  await phone.tap('Mark SGD 300.00 paid');
  await phone.doesNotSee('Appendix');
  await phone.tap('Mark paid');
  await phone.sees('Marked paid: SGD 300.00');
  await phone.page.goBack();
  await phone.sees('Nothing to pay');
});

test('a leaver’s last cents go into a run, and wait again when it is cancelled', async ({
  company,
  team,
  phoneOf,
}) => {
  await fundWallet(team, '3.20');
  await company.db.updateTable('users').set({ active: false }).where('id', '=', team.staff.id).execute();
  const phone = await phoneOf(team.finance, '/payouts?tab=leavers');
  await phone.tap(/Site Worker/);
  await phone.tap('Withdraw');
  await phone.sees('No leaver is owed money');

  await phone.tap('To pay', 'tab');
  await phone.tap('Start a run');
  await phone.tap('Cancel run');
  await phone.sees('Cancel this run of SGD 3.20?');
  await phone.tap('Cancel run');
  await phone.sees('This run paid nothing');
  expect((await team.finance.call('listPayouts')).payable).toEqual({ count: 1, total: '3.20' });
});

test('an export covers the chosen days, and one that fails says why', async ({ company, team, phoneOf }) => {
  await fundWallet(team, '120');
  const phone = await phoneOf(team.finance, '/exports');
  expect(await downloadCsv(phone, 'Export wallets')).toEqual({
    name: 'wallets-2027-01-01-to-2027-01-31.csv',
    rows: [],
  });
  await phone.type('From', '2027-02-01');
  await phone.sees('Choose 1 Feb 2027 or later');
  await phone.tap('This month', 'radio');
  expect((await downloadCsv(phone, 'Export wallets')).rows).toMatchObject([{ Closing: '120.00' }]);

  await phone.page.route('**/api/exports/claims*', (route) => route.abort());
  await phone.tap('Export claims');
  await phone.sees('The file did not arrive');
  const busy = { status: 429, json: { code: 'too_many', message: 'Other exports are running' } };
  await phone.page.route('**/api/exports/leave*', (route) => route.fulfill(busy));
  await phone.tap('Export leave');
  await phone.sees('Other exports are running');

  const administrator = await phoneOf(await company.hire({ roles: ['admin'] }), '/exports');
  await expect(administrator.page.getByRole('button', { name: /^Export / })).toHaveCount(3);
});
