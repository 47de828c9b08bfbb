import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { medicalBill } from '@lanyard/test/server/leave-steps';
import { about, openRequest } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const ask = async (person, ...bill) => person.call('requestMedical', await medicalBill(person, ...bill));
const refusalOf = async (person, ...bill) =>
  person.refusal('requestMedical', await medicalBill(person, ...bill));

/** What this person can learn of a request: nothing, only that it exists, or its text and document too. */
async function sightOf(person, request) {
  const detail = await person.send('getRequest', { params: about(request).params });
  const photo = await person.send('getPhoto', { params: { id: request.photoIds[0] } });
  const said = await detail.text();
  const secrets = ['Appendix', 'child', request.photoIds[0]].filter((secret) =>
    new RegExp(secret, 'i').test(said),
  );
  return { detail: detail.status, secrets: secrets.length, photo: photo.status };
}
const NOTHING = { detail: 404, secrets: 0, photo: 404 };
const AMOUNT_ONLY = { detail: 200, secrets: 0, photo: 404 };
const EVERYTHING = { detail: 200, secrets: 3, photo: 200 };

test('approved and pending amounts of every relation count against one cap', async ({
  team: { staff, manager },
}) => {
  await manager.call('approveRequest', about(await ask(staff, '1500', { relation: 'self' })));
  expect(await refusalOf(staff, '500.01')).toMatchObject({
    status: 422,
    message: 'Amount exceeds the medical cap: 500.00 remaining this year',
  });
  const rest = await ask(staff, '500');
  expect(await staff.call('getMedicalAllowance')).toEqual({
    year: 2027,
    cap: '2000.00',
    used: '2000.00',
    pending: '500.00',
    remaining: '0.00',
  });

  await manager.call('rejectRequest', about(rest, 'Covered by insurance'));
  expect((await staff.call('getMedicalAllowance')).remaining).toBe('500.00');
  expect((await staff.call('listMedical')).items.map(({ status }) => status)).toEqual([
    'rejected',
    'approved',
  ]);
});

test('of two requests at once that together pass the cap, one goes pending', async ({ team: { staff } }) => {
  const bills = [await medicalBill(staff, '1200'), await medicalBill(staff, '1200')];
  expect(await statusesOf(bills.map((bill) => staff.send('requestMedical', bill)))).toEqual([200, 422]);
});

test('a request needs an amount and a document of one’s own', async ({ team: { staff, manager } }) => {
  const { photoIds } = (await medicalBill(manager, '10')).body;
  expect((await refusalOf(staff, '0')).code).toBe('amount_needed');
  expect((await refusalOf(staff, '10', { photoIds: [] })).code).toBe('photo_needed');
  expect((await refusalOf(staff, '10', { photoIds })).code).toBe('photo_missing');
  expect((await staff.call('listMedical')).items).toEqual([]);
});

test('a lowered cap leaves 0.00, and one that is unset says so', async ({ company, team: { staff } }) => {
  await ask(staff, '1500');
  await company.setPolicy({ medicalAnnualCap: '1000' });
  expect(await staff.call('getMedicalAllowance')).toMatchObject({ used: '1500.00', remaining: '0.00' });
  await company.setPolicy({ medicalAnnualCap: '0' });
  expect((await refusalOf(staff, '10')).message).toBe('Your administrator has yet to set the medical cap');
});

test('a request counts in the company’s year of submission, whenever it is approved', async ({
  company,
  team: { staff, manager },
}) => {
  await company.travelTo('2027-12-31T23:59:00+08:00');
  const december = await ask(staff, '2000');
  await company.travelTo('2028-01-01T00:00:00+08:00');
  await manager.call('approveRequest', about(december));
  await ask(staff, '300');
  expect(await staff.call('getMedicalAllowance')).toMatchObject({ year: 2028, used: '300.00' });
});

test('paid funds stay approved and counted, and never enter the wallet', async ({
  team: { staff, manager, finance },
}) => {
  const approved = await manager.call('approveRequest', about(await ask(staff, '600')));
  await finance.call('payRequest', about(approved));
  expect(await openRequest(staff, approved)).toMatchObject({
    status: 'approved',
    paidAt: expect.any(String),
  });
  expect((await staff.call('getMedicalAllowance')).used).toBe('600.00');
  expect((await staff.call('getWallet')).available).toBe('0.00');
});

test('text and documents are for the owner, the manager while pending, and whoever decided', async ({
  company,
  team: { staff, manager, finance },
}) => {
  const colleague = await company.hire({ managerId: manager.id });
  const admin = await company.hire({ roles: ['admin'] });
  const nextManager = await company.hire({ roles: ['approver'] });
  const request = await ask(staff, '600');
  const sights = () =>
    Promise.all(
      [staff, manager, finance, nextManager, colleague, admin].map((person) => sightOf(person, request)),
    );

  expect(await sightOf(company.stranger, request)).toEqual({ detail: 401, secrets: 0, photo: 401 });
  expect(await sights()).toEqual([EVERYTHING, EVERYTHING, NOTHING, NOTHING, NOTHING, NOTHING]);

  await manager.call('approveRequest', about(request));
  await company.db
    .updateTable('users')
    .set({ managerId: nextManager.id })
    .where('id', '=', staff.id)
    .execute();
  expect(await sights()).toEqual([EVERYTHING, EVERYTHING, AMOUNT_ONLY, AMOUNT_ONLY, NOTHING, NOTHING]);
});

test('medical text stays out of mail, the log and the lists that a phone stores', async ({
  company,
  team: { staff, manager },
}) => {
  const request = await ask(staff, '600');
  await refusalOf(staff, '9000');
  const lists = [await staff.call('listRequests'), await manager.call('listApprovals')];
  await manager.call('rejectRequest', about(request, 'The appendix is insured'));
  await company.runJobs();

  expect(lists.map(({ items }) => items.length)).toEqual([1, 1]);
  expect(company.inbox.messages).toHaveLength(2);
  expect(JSON.stringify([lists, company.inbox.messages, company.logged])).not.toMatch(/appendix|child/i);
  const photo = await staff.send('getPhoto', { params: { id: request.photoIds[0] } });
  expect(photo.headers.get('cache-control')).toContain('no-store');
});
