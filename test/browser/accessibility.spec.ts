import { CATALOGUE } from '../screens/catalogue';
import { about, signIn, submitClaim } from '../server/steps';
import { expectNoViolations } from './axe';
import { startDemoCompany, type DemoCompany } from './demo-company';
import { expect, test } from './fixtures';
import { navigateTo, visitEntry, waitUntilLoaded } from './screen-driver';

// axe would otherwise measure the contrast of a dialog that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** For read-only tests, which share one demo company in each worker. */
const demoTest = test.extend<object, { demo: DemoCompany }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const demo = await startDemoCompany();
      await provide(demo);
      await demo.company.close();
    },
    { scope: 'worker' },
  ],
  company: ({ demo }, provide) => provide(demo.company),
});

/** The entries of a batch share one page load, and batches run in parallel. */
const BATCH_SIZE = 10;

for (const userName of new Set(CATALOGUE.map(({ user }) => user))) {
  const entries = CATALOGUE.filter(({ user }) => user === userName);
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = entries.slice(start, start + BATCH_SIZE);
    demoTest(
      `${userName} screens ${batch[0].screen} to ${batch.at(-1).screen} pass axe`,
      async ({ demo, phoneOf }) => {
        const phone = await phoneOf(demo.users[userName]);
        await phone.sees('My work');
        for (const entry of batch) {
          await visitEntry(phone, entry, demo.params, (stateName) => expectNoViolations(phone, stateName));
        }
      },
    );
  }
}

demoTest.describe('in the wide layout', () => {
  demoTest.use({ viewport: { width: 1280, height: 800 } });

  for (const screenName of ['Leads', 'Payouts', 'People']) {
    demoTest(`${screenName} passes axe`, async ({ demo, phoneOf }) => {
      const entry = CATALOGUE.find(({ screen }) => screen === screenName);
      const phone = await phoneOf(demo.users[entry.user], entry.getPath(demo.params));
      await waitUntilLoaded(phone, entry.readyText);
      await expectNoViolations(phone, screenName);
    });
  }
});

test('the sign-in and code screens pass axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(null);
  await phone.sees('Example Works');
  await expectNoViolations(phone, 'Sign-in');

  await phone.passWorkAccount(team.staff);
  await expect(phone.field('Code')).toBeVisible();
  await expectNoViolations(phone, 'Code');
});

test('the lock screen and its offline draft pass axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/metadata.json');
  await phone.page.evaluate(
    (userId) => localStorage.setItem('presence', JSON.stringify({ userId, lastSeenAt: 0 })),
    team.staff.id,
  );
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.open();
  await phone.sees('Start a claim draft');
  await expectNoViolations(phone, 'Lock');

  await phone.tap('Start a claim draft');
  await phone.sees('This is saved on this phone');
  await expectNoViolations(phone, 'Locked draft');
});

test('a form with errors passes axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/medical/new');
  await phone.tap('Submit');
  await phone.sees('Enter an amount');
  await expectNoViolations(phone, 'Form errors');
});

test('the camera and an attached photo pass axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.tap('Camera');
  await expect(phone.control('Take photo')).toBeEnabled();
  await expectNoViolations(phone, 'Camera');

  await phone.tap('Take photo');
  await expect(phone.control('Remove photo 1')).toBeVisible();
  await expectNoViolations(phone, 'Attached photo');
});

test('the empty, loading and offline states pass axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims');
  await phone.sees('No claims yet');
  await expectNoViolations(phone, 'Empty');

  await phone.page.route('**/api/**', () => undefined);
  await navigateTo(phone, '/wallet');
  await expect(phone.control('Loading', 'progressbar')).toBeVisible();
  await expectNoViolations(phone, 'Loading');

  await phone.page.route('**/api/**', (route) => route.abort());
  await navigateTo(phone, '/requests');
  await phone.sees('This could not be loaded');
  await expectNoViolations(phone, 'Offline');
});

test('batch approval and its result dialog pass axe', async ({ team, phoneOf }) => {
  await submitClaim(team.staff, { amount: '10.00' });
  const claim = await submitClaim(team.staff, { amount: '20.00' });
  const phone = await phoneOf(team.manager, '/approvals');
  await phone.tap('Approve several');
  await phone.tap(/^Tick all/, 'checkbox');
  await expect(phone.control('Approve 2')).toBeEnabled();
  await expectNoViolations(phone, 'Batch selection');

  await team.staff.call('takeBackRequest', { params: about(claim).params });
  await phone.tap('Approve 2');
  await phone.sees('1 skipped');
  await expectNoViolations(phone, 'Batch result');
});

test('the sign-out dialog passes axe', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/claims/new');
  await phone.sees('Save draft');
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.type('Amount', '40');
  await phone.tap('Save draft');
  await phone.tap('Profile', 'tab');
  await phone.doesNotSee('Draft saved');
  await phone.tap('Sign out');
  await phone.sees('Sign out and lose 1 draft?');
  await expectNoViolations(phone, 'Sign-out dialog');
});

test('the unlink dialog passes axe', async ({ company, team, phoneOf }) => {
  await signIn(company, team.staff);
  const phone = await phoneOf(await company.hire({ roles: ['admin'] }), `/admin/people/${team.staff.id}`);
  await phone.tap(/^Unlink work account/);
  await phone.sees('Unlink Site Worker?');
  await expectNoViolations(phone, 'Unlink dialog');
});

const IMPORT_PREVIEWS = [
  { kind: 'people', csv: 'E-mail,Name,Mobile\na@example.com,A,\nb@example.com,B,8123', readyText: 'Row 3' },
  { kind: 'holidays', csv: 'Date,Name\n2027-12-25,Christmas Day', readyText: 'Christmas Day' },
];

for (const { kind, csv, readyText } of IMPORT_PREVIEWS) {
  test(`the ${kind} import preview passes axe`, async ({ company, phoneOf }) => {
    const phone = await phoneOf(await company.hire({ roles: ['admin'] }), `/admin/import?kind=${kind}`);
    await phone.chooseFiles('Choose a file', {
      name: `${kind}.csv`,
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
    await waitUntilLoaded(phone, readyText);
    await expectNoViolations(phone, `Import preview of ${kind}`);
  });
}
