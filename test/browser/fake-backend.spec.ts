import { startFakeBackend } from '../contract/backends';
import { addLead } from '../server/leads';
import { test as base, BROWSER_BUILD, expect } from './fixtures';

/** The production browser build against the fake backend. `phone` is signed in as its one user, on Home. */
const test = base.extend({
  company: async ({ options }, provide) => {
    const backend = await startFakeBackend({
      withApprovers: false,
      browserBuildDirectory: BROWSER_BUILD,
      ...options,
    });
    await provide(backend);
    await backend.close();
  },
  phone: async ({ company, phoneOf }, provide) => {
    const phone = await phoneOf(null);
    await phone.passWorkAccount(company.staff);
    await phone.sees('•••• 0100');
    await phone.type('Code', company.lastCode(company.staff));
    await phone.sees('Not clocked in');
    await provide(phone);
  },
});

/** Longer than the app's 20 s request timeout. */
const LONG_DELAY_MS = 120_000;

async function fillLeadForm(phone) {
  await phone.tap('Leads');
  await phone.tap('New lead');
  await phone.type('Company', 'Harbour Cranes');
  await phone.type('Contact name', 'Head Buyer');
}

test('every staff screen loads without a failed request', async ({ phone }) => {
  const failedUrls = [];
  phone.page.on('response', (response) => {
    if (response.status() >= 400) failedUrls.push(response.url());
  });
  const expectedTextByTile = [
    ['Claims', 'No claims yet'],
    ['Wallet', '•••• 1234'],
    ['Leave', 'Unpaid'],
    ['Overtime', /^No overtime/],
    [/^Medical/, '2,000.00'],
    ['Leads', /^No leads/],
    ['Clock in', 'In range'],
  ];
  for (const [tile, expectedText] of expectedTextByTile) {
    await phone.tap(tile);
    await phone.sees(expectedText);
    await phone.tap('Back');
  }
  expect(failedUrls).toEqual([]);
});

test('a slow list shows as loading, not as empty', async ({ company, phone }) => {
  await company.setFault({ delayMs: LONG_DELAY_MS, route: 'listClaims' });
  await phone.tap('Claims');
  await expect(phone.control('Loading', 'progressbar')).toBeVisible();
  await phone.doesNotSee('No claims yet');
});

test('a slow save shows a spinner and then the 20 s timeout, and a retry files it once', async ({
  company,
  phone,
}) => {
  await fillLeadForm(phone);
  await company.setFault({ delayMs: LONG_DELAY_MS, route: 'createLead', count: 1 });
  await phone.tap('Save lead');
  await expect(phone.control('Save lead').getByLabel('Working')).toBeVisible();
  await phone.sees('No answer came in 20 seconds. It is safe to try again');
  const { items: leadsBeforeRetry } = await company.staff.call('listLeads');
  expect(leadsBeforeRetry).toHaveLength(1);

  await phone.tap('Save lead');
  await phone.sees('Lead saved');
  expect(await company.staff.call('listLeads')).toMatchObject({ items: leadsBeforeRetry });
});

test('a 401 returns to Sign-in with the reason', async ({ company, phone }) => {
  await company.setFault({ status: 401, route: 'listClaims' });
  await phone.tap('Claims');
  await phone.sees('Your session has ended. Sign in again');
  await expect(phone.control('Sign in with work account')).toBeVisible();
});

test('a 500 on a list shows an error with a working retry', async ({ company, phone }) => {
  await company.setFault({ status: 500, route: 'listClaims' });
  await phone.tap('Claims');
  await phone.sees('Something went wrong on our side');
  await company.setFault({});
  await phone.tap('Try again');
  await phone.sees('No claims yet');
});

test('a 500 on a save keeps the form’s values for a retry', async ({ company, phone }) => {
  await fillLeadForm(phone);
  await company.setFault({ status: 500, route: 'createLead', count: 1 });
  await phone.tap('Save lead');
  await phone.sees('Something went wrong on our side');
  await expect(phone.field('Company')).toHaveValue('Harbour Cranes');
  await phone.tap('Save lead');
  await phone.sees('Lead saved');
});

test('a 503 shows the cached list under the Offline banner until the backend recovers', async ({
  company,
  phone,
}) => {
  await addLead(company.staff);
  await phone.tap('Leads');
  await phone.sees('Harbour Cranes');
  await phone.tap('Back');
  await company.setFault({ status: 503 });
  await phone.tap('Leads');
  await phone.sees(/^Offline$/);
  await phone.sees('Harbour Cranes');
  await company.setFault({});
  await phone.doesNotSee(/^Offline$/);
});
