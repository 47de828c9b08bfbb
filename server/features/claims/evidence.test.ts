import { evidenceFor, oneReceipt, resubmitClaim, workShift } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { medicalBill } from '@lanyard/test/server/leave-steps';
import { about, draftClaim, ON_SITE, openRequest, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

async function submitFrom(person, fix, fields = {}) {
  const { id } = await draftClaim(person, fields);
  return person.call('submitClaim', { params: { id }, body: { ...ON_SITE, ...fix } });
}

test('a claim says how far it was filed from the nearest open site, inside its fence and out', async ({
  company,
  team: { staff, manager },
}) => {
  await company.addSite();
  await company.addSite({ name: 'Far Depot', lat: 1.4 });
  await company.addSite({ name: 'Closed Yard', lat: 1.3018, active: false });
  const placeOf = async (fix) => (await evidenceFor(manager, await submitFrom(staff, fix))).notes[0];

  expect(await placeOf({ lat: 1.301798, accuracyM: 100 })).toBe(
    'Filed 200 m from North Yard, within the site.',
  );
  expect(await placeOf({ lat: 1.3018022, accuracyM: 100.1 })).toBe(
    'Filed 201 m from North Yard, the nearest site. The position may be out by 101 m.',
  );
});

test('a claim says where its owner was clocked in on the expense date, a night shift included', async ({
  company,
  team: { staff, manager },
}) => {
  await workShift(company, staff, await company.addSite(), '2027-02-01T22:00', '2027-02-02T06:00');
  await company.travelTo('2027-02-03T09:00:00+08:00');
  const on = async (expenseDate) => evidenceFor(manager, await submitClaim(staff, { expenseDate }));

  const night = 'Clocked in at North Yard on 1 Feb 2027 from 22:00 to 06:00 next day.';
  expect((await on('2027-01-31')).notes).toContain('Not clocked in anywhere on 31 Jan 2027.');
  expect((await on('2027-02-01')).notes).toContain(night);
  expect((await on('2027-02-02')).notes).toContain(night);
  expect(await on('2027-02-03')).toMatchObject({
    marks: [],
    notes: { 1: 'Not clocked in anywhere on 3 Feb 2027.' },
  });
});

test('a mocked fix is marked, and does not stop the approval', async ({ team: { staff, manager } }) => {
  const claim = await submitFrom(staff, { mocked: true });
  expect(await evidenceFor(manager, claim)).toMatchObject({
    marks: ['Simulated location'],
    warnings: [expect.stringContaining('simulated')],
  });
  expect((await manager.call('approveRequest', about(claim))).status).toBe('approved');
});

test('a duplicate has the same owner, date and amount, and is no draft', async ({
  company,
  team: { staff, manager },
}) => {
  const claim = await submitClaim(staff);
  await submitClaim(staff, { amount: '120.01' });
  await submitClaim(staff, { expenseDate: '2027-01-31' });
  await submitClaim(await company.hire({ managerId: manager.id }));
  const { id } = await draftClaim(staff);
  expect(await evidenceFor(manager, claim)).toMatchObject({ marks: [], warnings: [] });

  const twin = await staff.call('submitClaim', { params: { id }, body: ON_SITE });
  expect((await evidenceFor(manager, twin)).marks).toEqual(['Possible duplicate']);
  await manager.call('approveRequest', about(twin));
  expect(await evidenceFor(manager, claim)).toMatchObject({
    marks: ['Possible duplicate'],
    warnings: ['They have another claim of the same date and amount, which is approved.'],
    opens: [id],
  });
});

test('a copy of one’s own rejected claim is no warning, but a colleague’s use of its photo is', async ({
  company,
  team: { staff, manager },
}) => {
  const claimWithReceipt = await oneReceipt();
  const rejected = await manager.call('rejectRequest', about(await claimWithReceipt(staff), 'Which job?'));
  const copy = await submitClaim(staff, { photoIds: rejected.photoIds });
  const evidence = await evidenceFor(manager, copy);
  expect(evidence).toMatchObject({ marks: [], warnings: [], opens: [rejected.id] });
  expect(evidence.notes).toContain('A claim of theirs with this date and amount was rejected on 1 Feb 2027.');

  await staff.call('withdrawClaim', { params: { id: copy.id } });
  const borrowed = await claimWithReceipt(await company.hire({ managerId: manager.id }));
  expect(await evidenceFor(manager, borrowed)).toMatchObject({
    marks: ['Photo used twice'],
    warnings: [
      'The same image was used on Site Worker’s claim of SGD 120.00 for 1 Feb 2027, which is rejected.',
    ],
    opens: [rejected.id],
  });
});

test('an image on claims of another team is reported once, with nothing about them', async ({
  company,
  team: { staff, manager },
}) => {
  const claimWithReceipt = await oneReceipt();
  const outsider = await company.hire();
  await claimWithReceipt(outsider);
  await claimWithReceipt(outsider);
  expect(await evidenceFor(manager, await claimWithReceipt(staff))).toMatchObject({
    marks: ['Photo used twice'],
    warnings: ['The same image was used on a claim from outside your team.'],
    opens: [],
  });
});

test('an image counts only while the other claim still shows it', async ({ team: { staff, manager } }) => {
  const first = await submitClaim(staff, { amount: '5' });
  const second = await submitClaim(staff, { photoIds: first.photoIds });
  expect((await evidenceFor(manager, second)).warnings).toEqual([
    'The same image was used on their claim of SGD 5.00 for 1 Feb 2027, which is pending.',
  ]);

  await resubmitClaim(staff, first, { photoIds: (await draftClaim(staff)).photoIds });
  expect(await evidenceFor(manager, second)).toMatchObject({ marks: [], warnings: [] });
});

test('a medical document is never compared with a receipt', async ({ team: { staff, manager } }) => {
  const { photoIds } = await staff.call('requestMedical', await medicalBill(staff, '50'));
  expect(await evidenceFor(manager, await submitClaim(staff, { photoIds }))).toMatchObject({
    marks: [],
    warnings: [],
  });
});

test('eight cases of a warning are spelled out, and the rest are counted', async ({
  team: { staff, manager },
}) => {
  const claim = await submitClaim(staff);
  for (let twins = 0; twins < 8; twins++) await submitClaim(staff);
  expect((await evidenceFor(manager, claim)).warnings).toHaveLength(8);
  await submitClaim(staff);
  expect((await evidenceFor(manager, claim)).warnings.slice(8)).toEqual(['And 1 more like this.']);
});

test('evidence goes only to someone who may decide the request now', async ({ team }) => {
  const claim = await submitClaim(team.staff);
  const evidenceOf = async (person) => (await openRequest(person, claim)).evidence;
  expect(await evidenceOf(team.manager)).not.toBeNull();
  expect(await evidenceOf(team.staff)).toBeNull();

  await team.manager.call('approveRequest', about(claim));
  expect(await Promise.all([team.manager, team.finance].map(evidenceOf))).toEqual([null, null]);
});

test('a claimant is told of their own pending and approved claims of a date, and of no others', async ({
  team: { staff, manager },
}) => {
  await submitClaim(staff, { amount: '1' });
  await manager.call('approveRequest', about(await submitClaim(staff, { amount: '2' })));
  await manager.call('rejectRequest', about(await submitClaim(staff, { amount: '3' }), 'No'));
  await draftClaim(staff, { amount: '4' });
  await submitClaim(staff, { amount: '5', expenseDate: '2027-01-31' });
  await submitClaim(manager, { amount: '6' });

  const { items } = await staff.call('listClaimedOn', { params: { expenseDate: '2027-02-01' } });
  expect(items.map(({ amount }) => amount).sort()).toEqual(['1.00', '2.00']);
});
