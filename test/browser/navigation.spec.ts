import { submitClaim } from '../server/steps';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test('the browser’s Back and Forward follow the screens', async ({ company, team, phoneOf }) => {
  const claim = await submitClaim(team.staff);
  const { page, tap, sees } = await phoneOf(team.staff);
  await tap('Claims');
  await tap(/Meals claim/);
  await expect(page).toHaveURL(`${company.url}/requests/claim/${claim.id}`);

  await page.goBack();
  await sees('Claimed this month');

  await page.goForward();
  await sees('Timeline');
});

test('a reload stays on the same screen', async ({ team, phoneOf }) => {
  const { page, tap, sees } = await phoneOf(team.staff);
  await tap('Overtime');
  await expect(page).toHaveTitle('Overtime · Lanyard');

  await page.reload();

  await sees('No overtime yet');
});

test('the back arrow of a screen opened by URL leads to Home', async ({ team, phoneOf }) => {
  const { tap, sees } = await phoneOf(team.staff, '/wallet');

  await tap('Back');

  await sees('Example Works');
});

test('an unknown URL opens Home', async ({ team, phoneOf }) => {
  const { sees } = await phoneOf(team.staff, '/no/such/screen');
  await sees('Example Works');
});

test('the URL of a screen for another role opens Home', async ({ team, phoneOf }) => {
  const { sees } = await phoneOf(team.staff, '/admin/people');
  await sees('Example Works');
});

test('the browser’s Back asks before it discards typed text', async ({ company, team, phoneOf }) => {
  const { page, tap, type, field } = await phoneOf(team.staff);
  await tap('Leads');
  await tap('New lead');
  await type('Company', 'Harbour Cranes');

  await page.goBack();
  await tap('Keep editing');

  await expect(field('Company')).toHaveValue('Harbour Cranes');
  await expect(page).toHaveURL(new RegExp(`^${company.url}/leads/new`));
});

test('the side rail asks before it discards typed text', async ({ team, phoneOf }) => {
  const { tap, type, sees } = await phoneOf(team.staff, '/leads/new');
  await type('Company', 'Harbour Cranes');

  await tap('Home');

  await sees('Discard your changes?');
});
