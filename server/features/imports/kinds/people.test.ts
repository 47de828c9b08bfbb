import { faultsIn, test } from '@lanyard/test/server/imports';
import { expect } from 'vitest';

const LINKED_OBJECT_ID = '00000000-0000-4000-8000-000000000abc';
const UNLINKED_OBJECT_ID = '00000000-0000-4000-8000-000000000def';

function staffList(count: number, phoneOf = (n) => `+65 8200 ${String(n).padStart(4, '0')}`) {
  const rows = Array.from({ length: count }, (_, index) => index + 2).map(
    (row) =>
      `row${row}@example.com,Row ${row},${phoneOf(row)},${row === 2 ? `row${count + 1}@example.com` : ''}`,
  );
  return ['E-mail,Name,Mobile,Manager e-mail', ...rows];
}

test('only an administrator imports, or gets a template', async ({ desk, team }) => {
  expect(await team.finance.refusal('importFile', desk.input('people', staffList(2)))).toMatchObject({
    status: 403,
  });
  expect(await team.finance.refusal('getImportTemplate', { params: { kind: 'entitlements' } })).toMatchObject(
    { status: 403 },
  );
});

test('a preview saves nothing, counts every row and lists the first hundred', async ({ desk }) => {
  const report = await desk.preview('people', staffList(101));
  expect(report).toMatchObject({ saved: false, counts: { added: 101, refused: 0 } });
  expect(report.rows).toHaveLength(100);
  expect(await desk.stored('users')).toHaveLength(1);
  expect(await desk.stored('auditLog')).toEqual([]);
});

test('the manager of row 2 may stand in row 300, and becomes an approver', async ({ desk }) => {
  await desk.save('people', staffList(299));
  const manager = await desk.person('row300@example.com');
  expect(manager.roles).toEqual(['staff', 'approver']);
  expect(await desk.person('row2@example.com')).toMatchObject({
    managerId: manager.id,
    phone: '+6582000002',
  });
});

test('a bad phone in row 150 saves nothing and is named, first of all rows', async ({ desk }) => {
  const file = staffList(299, (row) => (row === 150 ? '12345' : ''));
  expect((await desk.preview('people', file)).rows[0]).toMatchObject({
    row: 150,
    subject: 'Row 150',
    remarks: [{ column: 'Mobile', cell: '12345' }],
  });
  expect(await desk.refusal('people', file)).toMatchObject({
    status: 422,
    message: expect.stringMatching(/1 row is refused\. Row 150, Mobile: .*country code/),
  });
  expect(await desk.stored('users')).toHaveLength(1);
});

test('the same file twice changes nothing, also at the same moment', async ({ desk }) => {
  const both = await Promise.all([desk.save('people', staffList(20)), desk.save('people', staffList(20))]);
  expect(both.map(({ counts }) => counts.added).sort()).toEqual([0, 20]);
  const log = await desk.stored('auditLog');
  expect((await desk.save('people', staffList(20))).counts).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: 20,
  });
  expect(await desk.stored('auditLog')).toEqual(log);
});

test('an absent column and a blank cell leave their fields alone, and a change is logged and mailed', async ({
  company,
  desk,
}) => {
  const ana = await company.hire({ displayName: 'Ana', roles: ['finance'], employeeNo: '007' });
  const before = await desk.person(ana.email);
  const { rows } = await desk.save('people', [
    'E-mail,Name,Mobile,Roles,Bank last 4',
    `${ana.email.toUpperCase()},,,,0042`,
  ]);

  expect(rows).toMatchObject([
    { outcome: 'changed', subject: 'Ana', remarks: [{ message: expect.stringMatching(/1234 → .*0042/) }] },
  ]);
  expect(await desk.person(ana.email)).toEqual({ ...before, bankLast4: '0042' });
  expect(await desk.stored('auditLog')).toMatchObject([
    { actorId: desk.admin.id, subjectId: ana.id, field: 'bank' },
  ]);
  await company.runJobs();
  expect(company.mailTo(ana)).toHaveLength(1);
});

test('a file deactivates, and never reactivates', async ({ company, desk }) => {
  const leaver = await company.hire({ active: false, authSubject: `tenant/${LINKED_OBJECT_ID}` });
  const leaving = await company.hire();
  const { rows, warnings } = await desk.save('people', [
    'E-mail,Active,Object Id',
    `${leaver.email},Yes,${LINKED_OBJECT_ID}`,
    `${leaving.email},No,`,
  ]);

  expect(rows.map(({ outcome, warning }) => [outcome, warning])).toEqual([
    ['changed', 'Loses access at once'],
    ['unchanged', expect.stringContaining('Stays deactivated')],
  ]);
  expect(warnings).toEqual([expect.stringContaining('deactivates 1 person')]);
  expect((await desk.person(leaver.email)).active).toBe(false);
  expect(await leaving.refusal('getHome')).toMatchObject({ status: 401 });
});

test.for([
  ['Entra', 'mail,userPrincipalName,displayName,telephoneNumber,mobilePhone,accountEnabled', 'True', 'False'],
  [
    'Microsoft 365',
    'Proxy addresses,User principal name,Display name,Phone number,Mobile Phone,Block credential',
    'False',
    'True',
  ],
])('the user export of %s loads as it is', async ([, header, on, off], { desk }) => {
  const report = await desk.save('people', [
    header,
    `alias@example.com,Sam@example.com,"O'Neil, Sam",+1 201 555 0199,+1 (201) 555-0103,${on}`,
    `,nur@example.com,Nur,+1 201 555 0199,,${on}`,
    `,left@example.com,Left,,,${off}`,
    `,pat_example.org#EXT#@example.onmicrosoft.com,Pat,,,${on}`,
  ]);
  expect(report).toMatchObject({
    counts: { added: 3, skipped: 1 },
    warnings: ['Without a mobile number, 1 person cannot sign in'],
  });
  expect(report.rows.slice(0, 2)).toMatchObject([
    { subject: 'Pat', outcome: 'skipped', remarks: [{ message: expect.stringContaining('guest') }] },
    { subject: 'Nur', warning: 'Cannot sign in without a mobile number' },
  ]);
  expect(await desk.person('sam@example.com')).toMatchObject({
    displayName: "O'Neil, Sam",
    phone: '+12015550103',
    active: true,
  });
  expect((await desk.person('left@example.com')).active).toBe(false);
});

test('an object id finds a linked person under a new address, and links nobody', async ({
  company,
  desk,
}) => {
  const ana = await company.hire({ authSubject: `tenant/${LINKED_OBJECT_ID}` });
  await desk.save('people', [
    'id,userPrincipalName,givenName,surname',
    `${LINKED_OBJECT_ID.toUpperCase()},married@example.com,,`,
    `${UNLINKED_OBJECT_ID},bo@example.com,Bo,Berg`,
  ]);
  expect((await desk.person('married@example.com')).id).toBe(ana.id);
  expect(await desk.person('bo@example.com')).toMatchObject({ displayName: 'Bo Berg', authSubject: null });
});

test('roles and sites are read by name', async ({ company, desk }) => {
  await Promise.all(['North Yard', 'Pier 4, East'].map((name) => company.addSite({ name })));
  await desk.save('people', [
    'E-mail,Name,Roles,Sites',
    'a@example.com,A,"finance, Administrator","north yard; Pier 4, East"',
    'b@example.com,B,,"Pier 4, East"',
  ]);
  expect((await desk.person('a@example.com')).roles).toEqual(['staff', 'finance', 'admin']);
  expect(await desk.stored('siteAssignments')).toHaveLength(3);
});

test('every fault is named at once, under the file’s own heading', async ({ desk }) => {
  const report = await desk.preview('people', [
    'Mail,Name,Phone,Manager,Role,Site,Bank last 4',
    'a@example.com,A,6.59123E+09,nobody@example.com,Boss,Moon,42',
    'A@example.com,Again,,,,,',
    'not an address,B,,,,,#N/A',
    'c@example.com,,,c@example.com,,,',
    'admin@example.com,,,,Staff,,',
  ]);
  expect(faultsIn(report)).toEqual(
    [
      /^2 Phone: The spreadsheet has rounded/,
      /^2 Role: A role is one of/,
      /^2 Bank last 4: .*leading zeros/,
      /^2 Manager: Nobody has the address/,
      /^2 Site: No site is named Moon/,
      /^3 Mail: .*a@example.com/,
      /^4 Mail: Enter the work e-mail/,
      /^4 Bank last 4: A formula has failed/,
      /^5 Name: A new person needs a name/,
      /^5 Manager: Nobody can be their own manager/,
      /^6 Role: The last active administrator/,
    ].map((words) => expect.stringMatching(words)),
  );
});

test('an ID column that holds employee numbers is refused, not discarded', async ({ desk }) => {
  const report = await desk.preview('people', ['ID,E-mail,Name', '1042,a@example.com,A']);
  expect(faultsIn(report)).toEqual([expect.stringMatching(/^2 ID: .*head the column “Employee number”/)]);
});

test('an employee number that has lost its leading zeros is refused', async ({ company, desk }) => {
  const { email } = await company.hire({ employeeNo: '007' });
  const report = await desk.preview('people', ['E-mail,Employee number', `${email},7`]);
  expect(faultsIn(report)).toEqual([expect.stringMatching(/^2 Employee number: Their number is 007/)]);
});

test('an employee number in scientific notation is refused', async ({ desk }) => {
  const report = await desk.preview('people', ['E-mail,Name,Employee number', 'a@example.com,A,2.02701E+11']);
  expect(faultsIn(report)).toEqual([expect.stringMatching(/^2 Employee number: .*rounded/)]);
});

test.for(['Name,Surname', 'First name,Name'])(
  'the columns %s cause a split-name warning',
  async (headings, { desk }) => {
    const { warnings } = await desk.preview('people', [`E-mail,${headings}`, 'bo@example.com,Bo,Berg']);
    expect(warnings).toContainEqual(expect.stringContaining('split over two columns'));
  },
);

test('a full name beside a surname column causes no warning', async ({ desk }) => {
  const file = ['E-mail,Name,Surname,Mobile', 'bo@example.com,Bo Berg,Berg,+6582000001'];
  expect((await desk.preview('people', file)).warnings).toEqual([]);
});
