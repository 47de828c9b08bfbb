import { evidenceFor } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { fundWallet, openRequest, signIn } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

async function withdrawalBy(staff, manager) {
  await fundWallet({ staff, manager }, '120');
  return staff.call('requestWithdrawal', { body: { amount: '100' } });
}

async function editorOf(company, { id }) {
  const admin = await company.hire({ roles: ['admin'] });
  return { admin, edit: (body) => admin.call('updateUser', { params: { id }, body }) };
}

test('a change of bank account is marked for 30 days and no longer', async ({
  company,
  team: { staff, manager, finance },
}) => {
  const { edit } = await editorOf(company, staff);
  await edit({ bankLast4: '9876' });
  const withdrawal = await withdrawalBy(staff, manager);

  await company.travelTo('2027-03-03T09:00:00+08:00');
  expect(await evidenceFor(finance, withdrawal)).toMatchObject({
    marks: ['Details changed'],
    warnings: ['Their bank account was changed on 1 Feb 2027.'],
    notes: [],
  });
  expect((await openRequest(manager, withdrawal)).evidence).toBeNull();

  company.wait(1000);
  expect(await evidenceFor(finance, withdrawal)).toMatchObject({
    marks: [],
    notes: [expect.stringContaining('have not changed in the last 30 days')],
  });
});

test('a change of phone, manager or work account is named without its values, and one of name is not', async ({
  company,
  team: { staff, manager, finance },
}) => {
  const withdrawal = await withdrawalBy(staff, manager);
  const { admin, edit } = await editorOf(company, staff);
  await edit({ displayName: 'Renamed Worker' });
  expect((await evidenceFor(finance, withdrawal)).marks).toEqual([]);

  await edit({ phone: '+6581239999', managerId: admin.id });
  await company.db.updateTable('users').set({ authSubject: 'linked' }).where('id', '=', staff.id).execute();
  await admin.call('unlinkUser', { params: { id: staff.id } });
  expect((await evidenceFor(finance, withdrawal)).warnings.sort()).toEqual([
    'Their manager was changed on 1 Feb 2027.',
    'Their phone number was changed on 1 Feb 2027.',
    'Their work account link was changed on 1 Feb 2027.',
  ]);
});

test('a first bank account is no change, but one that refills an emptied field is', async ({
  company,
  team: { manager, finance },
}) => {
  const newcomer = await company.hire({ managerId: manager.id, bankLast4: null });
  const { edit } = await editorOf(company, newcomer);
  await edit({ bankLast4: '1234' });
  const withdrawal = await withdrawalBy(newcomer, manager);
  expect((await evidenceFor(finance, withdrawal)).marks).toEqual([]);

  await edit({ bankLast4: null });
  await company.travelTo('2027-04-01T09:00:00+08:00');
  await edit({ bankLast4: '9876' });
  expect(await evidenceFor(finance, withdrawal)).toMatchObject({
    warnings: ['Their bank account was changed on 1 Apr 2027.'],
    notes: [expect.stringContaining('1234, which is no longer the account on file')],
  });
});

test('the payout list marks a withdrawal that follows a change of bank account', async ({
  company,
  team: { staff, manager, finance },
}) => {
  const { edit } = await editorOf(company, staff);
  await edit({ bankLast4: '9876' });
  await withdrawalBy(staff, manager);

  expect((await finance.call('listPayouts')).items).toMatchObject([{ warnings: ['Details changed'] }]);
});

test('the work account link of a first sign-in is not marked as a change', async ({ company, team }) => {
  await signIn(company, team.staff);

  const withdrawal = await withdrawalBy(team.staff, team.manager);

  expect((await evidenceFor(team.finance, withdrawal)).marks).toEqual([]);
});
