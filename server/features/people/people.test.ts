import { auditRoutes } from '@lanyard/core/api/audit';
import { checklistRoutes } from '@lanyard/core/api/checklist';
import { peopleRoutes } from '@lanyard/core/api/people';
import { policyRoutes } from '@lanyard/core/api/policy';
import { siteRoutes } from '@lanyard/core/api/sites';
import { sayBank } from '@lanyard/core/rules/wording';
import { historyOf, on, signInAs, test, workAccountOf } from '@lanyard/test/server/administration';
import { expect } from 'vitest';
import { readPhone } from './phone';

const STARTER = { displayName: 'New Starter', email: 'starter@example.com' };

test('only an administrator may call any of these routes', async ({ company }) => {
  const senior = await company.hire({ roles: ['approver', 'finance'] });
  for (const name in {
    ...peopleRoutes,
    ...siteRoutes,
    ...policyRoutes,
    ...auditRoutes,
    ...checklistRoutes,
  }) {
    expect(await senior.refusal(name, on(senior)), name).toMatchObject({ status: 403 });
  }
});

test.for([
  ['+1 201 555 0101', '+12015550101'],
  ['+1 (201) 555-0103', '+12015550103'],
  ['(+65) 8123 4567', '+6581234567'],
  ['0061 491 570 156', '+61491570156'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['\u202A+1 201‑555‑0101\u202C', '+12015550101'],
  ["'+12015550101", '+12015550101'],
  ['201 555 0101', undefined],
  ['+1 201 555 010', undefined],
  ['+1 201 555 01011', undefined],
  ['+1 201 555 0101 ext. 4', undefined],
  ['ask reception', undefined],
])('the phone number %s is read as %s', ([typed, read]) => {
  expect(readPhone(typed)).toBe(read);
});

test('a person is stored in one form however they were typed, and can sign in', async ({
  company,
  admin,
}) => {
  const added = await admin.call('createUser', {
    body: {
      displayName: ' New   Starter',
      email: ' Starter@Example.com',
      phone: '+1 201 555 0101',
      roles: ['finance'],
    },
  });
  expect(added).toMatchObject({
    ...STARTER,
    phone: '+12015550101',
    roles: ['staff', 'finance'],
    linked: false,
  });
  await signInAs(company, added);
  expect(await admin.call('getUser', on(added))).toMatchObject({ linked: true });
});

test('what is wrong with a new person is refused at its field', async ({ company, admin }) => {
  const leaver = await company.hire({ active: false, employeeNo: '007' });
  for (const fault of [
    { email: leaver.email.toUpperCase() },
    { email: 'starter' },
    { phone: '555 0101' },
    { employeeNo: '007' },
    { bankLast4: '123' },
    { managerId: crypto.randomUUID() },
    { managerId: leaver.id },
    { siteIds: [crypto.randomUUID()] },
    { displayName: 'A\0B' },
  ]) {
    const { fields } = await admin.refusal('createUser', { body: { ...STARTER, ...fault } });
    expect(Object.keys(fields)).toEqual(Object.keys(fault));
  }
  expect((await admin.call('listUsers')).items).toHaveLength(2);
  expect(await admin.refusal('updateUser', on({ id: crypto.randomUUID() }, {}))).toMatchObject({
    status: 404,
  });
});

test('a manager gains the approver role, and keeps it while they have a team', async ({ company, admin }) => {
  const [one, other] = [await company.hire(), await company.hire()];
  await admin.call('updateUser', on(one, { managerId: other.id }));
  expect((await other.call('getMe')).roles).toEqual(['staff', 'approver']);
  expect((await admin.call('updateUser', on(other, { roles: [] }))).roles).toEqual(['staff', 'approver']);

  await admin.call('updateUser', on(one, { managerId: null }));
  expect((await admin.call('updateUser', on(other, { roles: [] }))).roles).toEqual(['staff']);
});

test('two people may manage each other, and nobody themselves', async ({
  admin,
  team: { staff, manager },
}) => {
  expect(await admin.call('updateUser', on(manager, { managerId: staff.id }))).toMatchObject({
    managerName: 'Site Worker',
  });
  expect(await admin.refusal('updateUser', on(staff, { managerId: staff.id }))).toMatchObject({
    code: 'own_manager',
  });
});

test('a new phone, deactivating and unlinking end sessions; other changes do not', async ({
  company,
  admin,
}) => {
  const statusAfter = async (route, body?) => {
    const person = await company.hire({ authSubject: crypto.randomUUID(), phone: '+12015550101' });
    await admin.call(route, on(person, body));
    await admin.call('updateUser', on(person, { active: true }));
    return (await person.send('getMe')).status;
  };
  expect(await statusAfter('updateUser', { phone: '+1 201 555 0199' })).toBe(401);
  expect(await statusAfter('updateUser', { active: false })).toBe(401);
  expect(await statusAfter('unlinkUser')).toBe(401);
  expect(await statusAfter('updateUser', { phone: '+1 (201) 555-0101', bankLast4: '9876' })).toBe(200);
});

test('a change is logged, and mailed to the old address and the new', async ({
  company,
  admin,
  team: { staff },
}) => {
  const moved = await admin.call('updateUser', on(staff, { email: 'moved@example.com', bankLast4: '9876' }));
  expect(await historyOf(admin, staff)).toEqual([
    ['email', staff.email, 'moved@example.com'],
    ['bank', sayBank('1234'), sayBank('9876')],
  ]);
  await company.runJobs();
  for (const address of [staff, moved]) {
    expect(company.mailTo(address)).toMatchObject([
      { text: expect.stringMatching(/Office Admin.*1234.*9876/s) },
    ]);
  }
});

test('a first value is logged without mail, and clearing it is mailed', async ({ company, admin }) => {
  const person = await company.hire({ bankLast4: null });
  await admin.call('updateUser', on(person, { bankLast4: '0042' }));
  await company.runJobs();
  expect(await historyOf(admin, person)).toEqual([['bank', null, sayBank('0042')]]);
  expect(company.mailTo(person)).toEqual([]);

  await admin.call('updateUser', on(person, { bankLast4: '' }));
  await company.runJobs();
  expect(company.mailTo(person)).toHaveLength(1);
});

test('unlinking lets the right work account in', async ({ company, admin }) => {
  const person = await company.hire({ authSubject: 'another account' });
  await expect(signInAs(company, person)).rejects.toThrow('not_registered');
  await admin.call('unlinkUser', on(person));
  expect((await signInAs(company, person)).user.id).toBe(person.id);
  await company.runJobs();
  expect(company.mailTo(person)[0].text).toContain('Linked → Not linked');
});

test('lifting a lockout lets the person in at once', async ({ company, admin }) => {
  const person = await company.hire({ lockedUntil: '2027-02-01T09:10:00+08:00' });
  const account = await workAccountOf(company, person.email);
  expect(await company.stranger.refusal('proveWorkAccount', account)).toMatchObject({ status: 423 });
  await admin.call('unlockUser', on(person));
  await signInAs(company, person);
  expect(await historyOf(admin, person)).toContainEqual(['lockout', 'Locked', 'Lifted']);
});

test('people are paged by name, and found without accents or case', async ({ company, admin }) => {
  for (const displayName of ['Zoë Müller', 'apprentice', 'Welder', 'Welder'])
    await company.hire({ displayName });
  const names = ({ items }) => items.map(({ displayName }) => displayName);
  const first = await admin.call('listUsers', { query: { limit: 3 } });
  expect(names(first)).toEqual(['apprentice', 'Office Admin', 'Welder']);
  expect(names(await admin.call('listUsers', { query: { cursor: first.nextCursor } }))).toEqual([
    'Welder',
    'Zoë Müller',
  ]);
  expect(names(await admin.call('listUsers', { query: { q: 'MULLER zoë' } }))).toEqual(['Zoë Müller']);
  for (const q of ['%', '_', '\\', '＼'])
    expect(names(await admin.call('listUsers', { query: { q } }))).toEqual([]);
});
