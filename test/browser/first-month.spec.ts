import { runCreateAdmin } from '../server/commands';
import {
  approveClaim,
  createActors,
  generateMonthBoundary,
  generateWorkingDays,
  getClaimCents,
} from './first-month/activity';
import { createLedger, negateEntries, parseCents, sumByEmployee, sumColumn } from './first-month/ledger';
import {
  buildEntitlementsFile,
  buildPeopleFile,
  buildSitesFile,
  EMPLOYEES,
  FINANCE_OFFICER,
} from './first-month/roster';
import { expect, test } from './fixtures';
import { downloadCsv, signInThroughScreens } from './flows';

const ADMINISTRATOR = { email: 'admin@example.com', displayName: 'First Admin', phone: '+6581230000' };
const BANK_REFERENCE = 'GIRO 2027-02';

test.use({
  options: { isNew: true, templateDatabase: 'template0', now: '2027-02-01T07:00:00+08:00' },
  viewport: { width: 1280, height: 800 },
});

test('a company of 300 goes from an empty database to exports that reconcile', async ({
  company,
  phoneOf,
}) => {
  test.slow();
  const ledger = createLedger();

  await test.step('the operator runs create-admin', async () => {
    const { email, displayName, phone } = ADMINISTRATOR;
    await runCreateAdmin(company.databaseUrl, ['--email', email, '--name', displayName, '--phone', phone]);
  });

  const admin = await phoneOf(null, '/admin/import');
  await signInThroughScreens(admin, company, ADMINISTRATOR);

  await test.step('the administrator imports sites, people and entitlements', async () => {
    const imports = [
      { tab: 'Sites', file: await buildSitesFile(), expectedCount: '3 sites' },
      { tab: 'People', file: buildPeopleFile(), expectedCount: '300 people' },
      { tab: 'Entitlements', file: buildEntitlementsFile(), expectedCount: '300 entitlements' },
    ];
    for (const { tab, file, expectedCount } of imports) {
      await admin.tap(tab, 'tab');
      await admin.chooseFiles('Choose a file', file);
      await admin.tap(`Import ${expectedCount}`);
      await admin.sees(`Imported ${expectedCount}`);
    }
  });

  await test.step('the administrator sets the limits from the checklist', async () => {
    await admin.open('/admin/checklist');
    await admin.tap(/^2 limits not set/);
    await admin.type('Largest claim', '500');
    await admin.type('Yearly medical cap', '2000');
    await admin.tap('Save');
    await admin.sees('The limits are set');
  });

  const actors = await createActors(company);
  const leaver = actors.at(-1);
  const leaverName = new RegExp(EMPLOYEES[leaver.index].displayName);

  await test.step('the staff work through February', async () => {
    await generateWorkingDays(company, actors, ledger);
    await approveClaim(ledger, leaver);
  });

  await test.step('the administrator deactivates a leaver', async () => {
    await admin.open('/admin/people');
    await admin.type('Search people', EMPLOYEES[leaver.index].email);
    await admin.tap(leaverName);
    await admin.tap(/^Deactivate/);
    await admin.sees('Finance can pay a leaver’s balance');
    await admin.tap('Deactivate');
    await admin.sees('Their access ends at once.');
    await admin.tap('Deactivate');
    await admin.sees('Deactivated. They cannot sign in');
  });

  const finance = await phoneOf(null, '/payouts?tab=leavers');
  await signInThroughScreens(finance, company, FINANCE_OFFICER);

  await test.step('finance raises the leaver’s final withdrawal', async () => {
    await finance.tap(leaverName);
    await finance.tap('Withdraw');
    await finance.sees('No leaver is owed money');
    ledger.withdrawalCents.push({ employeeNo: leaver.employeeNo, quantity: getClaimCents(leaver) });
  });

  const payoutCents = [...ledger.withdrawalCents, ...ledger.medicalCents];
  const closingCents = [...ledger.creditCents, ...negateEntries(ledger.withdrawalCents)];

  await test.step('finance pays everything in one payment run', async () => {
    await finance.tap('To pay', 'tab');
    await finance.tap(`Start a run with all ${payoutCents.length}`);
    const { rows } = await downloadCsv(finance, 'Export');
    expect(sumColumn(rows, 'Amount', parseCents)).toEqual(sumByEmployee(payoutCents));

    await finance.tap('Mark paid');
    await finance.type('Bank reference (optional)', BANK_REFERENCE);
    await finance.tap('Mark paid');
    await finance.sees(`Paid by ${FINANCE_OFFICER.displayName}`);
  });

  await generateMonthBoundary(company, actors, ledger);
  await finance.open('/exports');
  await finance.type('From', '2027-02-01');
  await finance.type('To', '2027-02-28');

  const expectedExports = [
    { kind: 'attendance', column: 'Minutes', parseCell: Number, entries: ledger.attendanceMinutes },
    { kind: 'overtime', column: 'Minutes', parseCell: Number, entries: ledger.overtimeMinutes },
    { kind: 'leave', column: 'Days', parseCell: Number, entries: ledger.leaveDays },
    { kind: 'claims', column: 'Amount', parseCell: parseCents, entries: ledger.creditCents },
    { kind: 'payouts', column: 'Amount', parseCell: parseCents, entries: payoutCents },
  ];
  for (const { kind, column, parseCell, entries } of expectedExports) {
    await test.step(`the ${kind} export matches the ledger for every employee`, async () => {
      const { rows } = await downloadCsv(finance, `Export ${kind}`);
      expect(rows).toHaveLength(entries.length);
      expect(sumColumn(rows, column, parseCell)).toEqual(sumByEmployee(entries));
    });
  }

  await test.step('the wallets export matches the ledger for every employee', async () => {
    const { rows } = await downloadCsv(finance, 'Export wallets');
    expect(sumColumn(rows, 'Opening', parseCents)).toEqual({});
    expect(sumColumn(rows, 'Credits', parseCents)).toEqual(sumByEmployee(ledger.creditCents));
    expect(sumColumn(rows, 'Paid', parseCents)).toEqual(sumByEmployee(ledger.withdrawalCents));
    expect(sumColumn(rows, 'Closing', parseCents)).toEqual(sumByEmployee(closingCents));
  });

  await test.step('March opens with February’s closing balances', async () => {
    await finance.type('From', '2027-03-01');
    await finance.type('To', '2027-03-31');
    const { rows } = await downloadCsv(finance, 'Export wallets');
    expect(sumColumn(rows, 'Opening', parseCents)).toEqual(sumByEmployee(closingCents));
  });
});
