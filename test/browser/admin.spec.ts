import type { Person } from '../server/company';
import { addLead } from '../server/leads';
import { submitClaim } from '../server/steps';
import { expect, test as base } from './fixtures';
import { signInThroughScreens } from './flows';
import type { Phone } from './phone';

const test = base.extend<{ admin: Person }>({
  admin: async ({ company }, provide) =>
    provide(await company.hire({ displayName: 'Office Admin', roles: ['admin'] })),
});

const startsWith = (words: string) => new RegExp(`^${words}`);

async function pick(phone: Phone, label: string, name: string) {
  await phone.tap(startsWith(`${label}: `));
  await phone.type('Search people', name);
  await expect(phone.page.getByRole('dialog').getByText('@example.com')).toHaveCount(1);
  await phone.tap(startsWith(name));
  await expect(phone.control(`${label}: ${name}`)).toBeVisible();
}

test('Admin settings is for administrators alone', async ({ admin, team, phoneOf }) => {
  const phone = await phoneOf(team.manager);
  await expect(phone.control(/^Approvals/)).toBeVisible();
  await phone.doesNotSee('Admin settings');
  await (await phoneOf(admin)).sees('Admin settings');
});

test('a person is added with a manager and a site, and a refusal loses nothing', async ({
  company,
  admin,
  team,
  phoneOf,
}) => {
  const site = await company.addSite({ everyone: false });
  const phone = await phoneOf(admin, '/admin/people');
  await phone.tap('New person');
  await phone.tap('Add person');
  await phone.sees('Enter a name');

  await phone.type('Name', 'New Starter');
  await phone.type('Work e-mail', 'Starter@Example.com');
  await phone.type('Mobile phone', '201 555 0101');
  await pick(phone, 'Manager', 'Line Manager');
  await phone.tap(/^Sites: /);
  await phone.tap(/^North Yard/, 'checkbox');
  await phone.tap('Done');
  await phone.tap('Finance', 'switch');
  await phone.tap('Add person');
  await phone.sees('Enter the whole mobile number with its country code');

  await phone.type('Mobile phone', '+1 201 555 0101');
  await phone.tap('Add person');
  await phone.sees('New Starter added');
  await phone.sees('starter@example.com');
  expect((await admin.call('listUsers', { query: { q: 'starter' } })).items).toMatchObject([
    { phone: '+12015550101', roles: ['staff', 'finance'], managerId: team.manager.id, siteIds: [site.id] },
  ]);
});

test('an edit undoes no change made meanwhile, and shows in the person’s history', async ({
  admin,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(admin, '/admin/people');
  await phone.sees('Finance Officer');
  await phone.type('Search people', 'worker');
  await phone.doesNotSee('Finance Officer');
  await phone.tap(/^Site Worker/);
  await phone.tap('Edit');
  await phone.type('Bank account, last 4 digits', '9876');
  await admin.call('updateUser', { params: { id: team.staff.id }, body: { employeeNo: '042' } });
  await phone.tap('Save');
  await phone.sees('No. 042');

  await phone.tap(/^History/);
  await phone.sees('Employee number: 042');
  await phone.page.reload();
  await phone.tap('Money', 'tab');
  await phone.sees(/Bank account: .*1234 → .*9876/);
  await phone.doesNotSee('Employee number: 042');
  await phone.type('Search the log', 'nobody');
  await phone.sees('No entries found');
});

test('a lockout is lifted and a work account unlinked', async ({ company, admin, phoneOf }) => {
  const { id } = await company.hire({ authSubject: 'an account', lockedUntil: '2027-02-01T09:10:00+08:00' });
  const phone = await phoneOf(admin, `/admin/people/${id}`);
  await phone.sees('Locked out until 09:10');
  await phone.tap('Lift the lockout');
  await phone.doesNotSee('Locked out until');
  await phone.tap(/^Unlink work account/);
  await phone.tap('Unlink');
  await phone.sees('Work account not linked');
});

test('a leaver’s reports and leads are handed over, and they can come back', async ({
  admin,
  team,
  phoneOf,
}) => {
  await submitClaim(team.staff);
  await addLead(team.manager);
  const phone = await phoneOf(admin, `/admin/people/${team.manager.id}`);
  await phone.tap(/^Deactivate/);
  for (const words of ['Site Worker', '1 request', '1 lead', 'SGD 0.00']) await phone.sees(words);
  await pick(phone, 'Reports go to', 'Finance Officer');
  await pick(phone, 'Leads go to', 'Site Worker');
  await phone.tap('Deactivate');
  await phone.sees('Their reports go to Finance Officer. Their leads go to Site Worker.');
  await phone.tap('Deactivate');

  await phone.sees('Deactivated. They cannot sign in');
  expect((await team.finance.call('listApprovals')).items).toHaveLength(1);
  expect((await team.staff.call('listLeads')).items).toHaveLength(1);
  await phone.tap(/^Reactivate/);
  await phone.tap('Reactivate');
  await phone.doesNotSee('Deactivated. They cannot sign in');
});

test('the checklist leads from three requests without an approver to their fix', async ({
  admin,
  team,
  phoneOf,
}) => {
  await Promise.all([1, 2, 3].map(() => submitClaim(team.staff)));
  await admin.call('deactivateUser', { params: { id: team.manager.id } });
  const phone = await phoneOf(admin, '/admin/checklist');
  await phone.tap(/^3 requests without an approver/);
  await phone.tap(/^Site Worker/);
  await pick(phone, 'Manager', 'Finance Officer');
  await phone.tap('Save');
  await phone.sees('Every request has an approver');
});

test('the checklist leads from a person without an entitlement to their own form', async ({
  admin,
  phoneOf,
}) => {
  const phone = await phoneOf(admin, '/admin/checklist');
  await phone.tap(/^1 person without a leave entitlement/);
  await phone.tap(/^Office Admin/);
  await phone.type('Days', '14');
  await phone.tap('Save');
  await phone.sees('14 days set for Office Admin');
  await phone.sees('Nothing is left to do here');
});

test('the checklist leads from people without a manager to the people import', async ({ admin, phoneOf }) => {
  const phone = await phoneOf(admin, '/admin/checklist/without/manager');
  await phone.tap(/^Import from a file/);
  await phone.sees('one row for each person. A user export');
});

test('a site is placed by a pasted position, assigned, and moved to where I am', async ({
  admin,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(admin, '/admin/sites');
  await phone.tap('New site');
  await phone.type('Name', 'South Quay');
  await phone.type('Latitude', '-33.8568, 151.2153');
  await expect(phone.field('Longitude')).toHaveValue('151.2153');
  await expect(phone.control('Map', 'img')).toBeVisible();
  await phone.tap('Everyone', 'switch');
  await phone.tap(/^Assigned people/);
  await phone.tap(/^Site Worker/, 'checkbox');
  await phone.tap('Done');
  await phone.type('Radius in metres', '49');
  await phone.tap('Add site');
  await phone.sees('The radius is a whole number of metres from 50 to 2000');
  await phone.type('Radius in metres', '50');
  await phone.tap('Add site');
  await phone.sees('Within 50 m · 1 person');

  await phone.page.context().setGeolocation({ latitude: 1.2644, longitude: 103.8223, accuracy: 10 });
  await phone.tap(/^South Quay -33/);
  await phone.tap('Use where I am');
  await expect(phone.field('Latitude')).toHaveValue('1.2644');
  await phone.tap('Save');
  await phone.sees('South Quay saved');
  expect((await team.staff.call('listMySites')).items).toMatchObject([
    { lat: 1.2644, lng: 103.8223, radiusM: 50 },
  ]);
});

test('an acting manager is named, decides for the team, and is ended', async ({ admin, team, phoneOf }) => {
  await submitClaim(team.staff);
  const phone = await phoneOf(admin, '/admin/acting');
  await phone.tap('New acting manager');
  await pick(phone, 'Manager who is away', 'Line Manager');
  await pick(phone, 'Acting manager', 'Finance Officer');
  await phone.type('Last day', '2027-01-31');
  await phone.tap('Name acting manager');
  await phone.sees('The last day is before the first');
  await phone.type('Last day', '2027-02-05');
  await phone.tap('Name acting manager');
  await phone.sees('Acting now');
  await (await phoneOf(team.finance, '/approvals')).sees('Site Worker');

  await phone.tap('End for Finance Officer');
  await phone.tap('End now');
  await phone.sees('No acting managers');
  expect((await team.manager.call('listApprovals')).items).toHaveLength(1);
});

test.describe('a new company', () => {
  test.use({ options: { isNew: true } });

  test('is taken to its first approved leave by the screens alone', async ({ company, admin, phoneOf }) => {
    test.slow();
    const desk = await phoneOf(null);
    await signInThroughScreens(desk, company, admin);
    await desk.tap('Admin settings');
    await desk.tap(/^People/);
    await desk.tap('New person');
    await desk.type('Name', 'New Starter');
    await desk.type('Work e-mail', 'starter@example.com');
    await desk.type('Mobile phone', '+1 201 555 0101');
    await pick(desk, 'Manager', 'Office Admin');
    await desk.tap('Add person');
    await desk.sees('New Starter added');

    await desk.open('/admin/checklist');
    await desk.tap(/^2 limits not set/);
    await desk.type('Largest claim', '500');
    await desk.type('Yearly medical cap', '1500,50');
    await desk.type('IT-support note', 'Call extension 100');
    await desk.tap('Save');
    await desk.sees('The limits are set');
    await desk.tap(/^2 people without a leave entitlement/);
    await desk.tap(/^New Starter/);
    await desk.type('Days', '14');
    await desk.tap('Save');
    await desk.sees('14 days set for New Starter');

    const starter = await phoneOf(null);
    await signInThroughScreens(starter, company, { displayName: 'New Starter', phone: '+12015550101' });
    await starter.tap('Leave');
    await starter.tap('Request leave');
    await starter.type('Start date', '2027-02-08');
    await starter.type('End date', '2027-02-12');
    await starter.tap('Submit');
    await expect(starter.control(/8 – 12 Feb 2027.*Pending/i)).toBeVisible();

    await desk.open('/approvals');
    await desk.tap(/^New Starter/);
    await desk.tap(/^Approve/);
    await expect(desk.control(/^Approve /)).toBeHidden();
    await starter.page.reload();
    await expect(starter.control(/8 – 12 Feb 2027.*Approved/i)).toBeVisible();
    await starter.open('/profile');
    await starter.sees('Call extension 100');
  });
});
