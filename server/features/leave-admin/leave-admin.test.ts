import { statusesOf } from '@lanyard/test/server/client';
import { test as base } from '@lanyard/test/server/fixtures';
import { annualBalance, leaveOffice } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { describe, expect } from 'vitest';
import { beginCall, inTransaction } from '../../platform/call';
import { planEntitlements, saveEntitlements } from './entitlements';
import { saveHolidays } from './holidays';

const test = base.extend({ office: async ({ company }, provide) => provide(await leaveOffice(company)) });

const audited = ({ db }, field) =>
  db
    .selectFrom('auditLog')
    .select(['subject', 'was', 'became'])
    .where('field', '=', field)
    .orderBy('id')
    .execute();
const actAs = ({ services }, user, work) => inTransaction({ ...beginCall(services), user }, work);

describe('leave types', () => {
  test('are added and edited under names that differ, and each change is logged', async ({
    company,
    office: { admin },
  }) => {
    const add = (name) => admin.send('addLeaveType', { body: { name, paid: true } });
    expect(await statusesOf([add('Study'), add('Study'), add('ANNUAL')])).toEqual([200, 422, 422]);

    const { id } = (await admin.call('listLeaveTypes')).items.find(({ name }) => name === 'Study');
    const edit = (body) => ({ params: { id }, body });
    expect((await admin.refusal('editLeaveType', edit({ name: 'sick' }))).message).toBe(
      'There is already a leave type named Sick',
    );
    await admin.call('editLeaveType', edit({ name: 'Study' }));
    expect(await admin.call('editLeaveType', edit({ paid: false }))).toMatchObject({
      name: 'Study',
      paid: false,
    });
    expect(await audited(company, 'leaveType')).toEqual([
      { subject: 'Study', was: null, became: 'Study, paid' },
      { subject: 'Study', was: 'Study, paid', became: 'Study, unpaid' },
    ]);
  });
});

describe('entitlements', () => {
  test('go to every active person or to those named, and only real changes are logged', async ({
    company,
    office,
  }) => {
    const staff = await company.hire({ displayName: 'Site Worker' });
    await company.hire({ active: false });
    expect((await office.grant(14)).changed).toBe(2);
    expect((await office.grant(14)).changed).toBe(0);
    expect((await office.grant(16.5, { userIds: [staff.id, staff.id] })).changed).toBe(1);

    expect((await annualBalance(staff)).entitledDays).toBe(16.5);
    expect((await annualBalance(office.admin)).entitledDays).toBe(14);
    expect((await audited(company, 'entitlement')).slice(2)).toEqual([
      { subject: 'Site Worker', was: 'Annual 2027: 14 days', became: 'Annual 2027: 16.5 days' },
    ]);
  });

  test('cannot go below used plus pending, and then change for nobody', async ({
    team: { staff, manager },
    office,
  }) => {
    await office.grant(10);
    await manager.call(
      'approveRequest',
      about(await staff.call('requestLeave', office.leave('2027-02-08', '2027-02-10'))),
    );
    await staff.call('requestLeave', office.leave('2027-02-11'));

    expect((await office.admin.refusal('setEntitlements', office.grantOf(3.5))).message).toBe(
      'Site Worker has 4 days used or pending in 2027, so the entitlement cannot be below 4',
    );
    expect((await annualBalance(manager)).entitledDays).toBe(10);
    expect((await office.grant(4)).changed).toBe(4);
  });

  test('a cut and a request at once never overdraw the balance', async ({ team: { staff }, office }) => {
    await office.grant(5);
    const both = [
      staff.send('requestLeave', office.leave('2027-02-08', '2027-02-12')),
      office.admin.send('setEntitlements', office.grantOf(2)),
    ];
    expect(await statusesOf(both)).toEqual([200, 422]);
  });

  test('take whole and half days, for people and types that exist, from an administrator', async ({
    team: { staff },
    office: { admin, grantOf, annual },
  }) => {
    const statusOf = async (...grant) => (await admin.send('setEntitlements', grantOf(...grant))).status;
    expect([await statusOf(366), await statusOf(366.5), await statusOf(-1), await statusOf(1.25)]).toEqual([
      200, 400, 400, 400,
    ]);
    expect(await statusOf(5, { userIds: [] })).toBe(400);
    expect(await statusOf(5, { userIds: [staff.id, annual] })).toBe(404);
    expect(await statusOf(5, { leaveTypeId: staff.id })).toBe(404);
    expect((await staff.refusal('setEntitlements', grantOf(5))).status).toBe(403);
  });

  test('are listed for the first leave type if the query names none', async ({ office }) => {
    const { items } = await office.admin.call('listEntitlements', { query: { year: 2027, limit: 1 } });
    expect(items).toMatchObject([{ leaveTypeId: office.annual }]);
  });

  test('are listed by name, a page at a time, and searched', async ({ team, office }) => {
    await office.grant(12, { userIds: [team.staff.id] });
    const list = (query) =>
      office.admin.call('listEntitlements', { query: { leaveTypeId: office.annual, year: 2027, ...query } });
    const first = await list({ limit: 3 });
    expect(first.items).toMatchObject(
      ['Finance Officer', 'Line Manager', 'Office Administrator'].map((displayName) => ({
        displayName,
        grantedDays: null,
      })),
    );
    const last = { items: [{ displayName: 'Site Worker', grantedDays: 12 }], nextCursor: null };
    expect(await list({ limit: 3, cursor: first.nextCursor })).toMatchObject(last);
    expect(await list({ q: 'WORK' })).toMatchObject(last);
    expect((await list({ q: '%' })).items).toEqual([]);
  });

  test('days already taken count as used, apart from those approved here', async ({
    company,
    team: { staff, manager },
    office,
  }) => {
    const save = (days) =>
      actAs(company, office.admin, async (call) => {
        const wanted = { userId: staff.id, leaveTypeId: office.annual, year: 2027, ...days };
        return saveEntitlements(call, await planEntitlements(call, [wanted]));
      });
    expect(await save({})).toBe(0);
    expect(await save({ entitledDays: 10, takenBeforeDays: 3 })).toBe(1);
    await manager.call('approveRequest', about(await staff.call('requestLeave', office.leave('2027-02-08'))));
    expect(await save({ entitledDays: 10, takenBeforeDays: 3 })).toBe(0);
    await expect(save({ takenBeforeDays: 9.5 })).rejects.toThrow('10.5 days used or pending');

    await office.grant(12);
    expect(await annualBalance(staff)).toMatchObject({ entitledDays: 12, usedDays: 4 });
  });
});

describe('holidays', () => {
  test('are added and removed by an administrator, and listed for staff by year', async ({
    company,
    team: { staff },
    office: { admin },
  }) => {
    const newYear = { date: '2028-01-01', name: 'New Year' };
    const founding = { date: '2027-12-31', name: 'Founding Day' };
    for (const body of [newYear, founding]) await admin.call('addHoliday', { body });
    expect((await staff.refusal('addHoliday', { body: founding })).status).toBe(403);
    expect((await admin.refusal('addHoliday', { body: { ...founding, name: 'Other' } })).message).toBe(
      '31 Dec 2027 is already a holiday: Founding Day',
    );
    expect((await staff.call('listHolidays')).items).toEqual([founding]);
    const { nextCursor: cursor } = await admin.call('listAllHolidays', { query: { limit: 1 } });
    expect((await admin.call('listAllHolidays', { query: { cursor } })).items).toEqual([newYear]);

    const remove = () => admin.send('removeHoliday', { params: { date: founding.date } });
    expect(await statusesOf([remove(), remove()])).toEqual([200, 404]);
    expect((await staff.call('listHolidays')).items).toEqual([]);
    expect((await audited(company, 'holiday')).slice(1)).toEqual([
      { subject: '31 Dec 2027', was: null, became: 'Founding Day' },
      { subject: '31 Dec 2027', was: 'Founding Day', became: null },
    ]);
  });

  test('saved in bulk, only new and renamed ones are changes', async ({ company, office: { admin } }) => {
    const save = (...names) =>
      actAs(company, admin, (call) =>
        saveHolidays(
          call,
          names.map((name, index) => ({ date: `2027-05-0${index + 1}`, name })),
        ),
      );
    expect([await save('One', 'Two'), await save('One', 'Two'), await save('One', 'Second')]).toEqual([
      2, 0, 1,
    ]);
    expect((await audited(company, 'holiday')).slice(2)).toEqual([
      { subject: '2 May 2027', was: 'Two', became: 'Second' },
    ]);
  });
});

describe('year end', () => {
  const copy = async ({ admin }) => (await admin.call('copyEntitlements', { body: { year: 2026 } })).changed;
  const carry = async ({ admin, annual }, capDays) =>
    (await admin.call('carryOverLeave', { body: { year: 2026, leaveTypeId: annual, capDays } })).changed;

  test('copying fills only what is unset, skips leavers, and changes nothing a second time', async ({
    company,
    team: { staff, manager, finance },
    office,
  }) => {
    await office.grant(14, { year: 2026, userIds: [staff.id, manager.id, finance.id] });
    await office.grant(0, { userIds: [manager.id] });
    await company.db.updateTable('users').set({ active: false }).where('id', '=', finance.id).execute();

    const { items } = await office.admin.call('previewEntitlementCopy', { query: { year: 2026 } });
    expect(items).toMatchObject([{ displayName: 'Site Worker', leaveTypeName: 'Annual', becomes: 14 }]);
    expect((await annualBalance(staff)).entitledDays).toBe(0);
    expect([await copy(office), await copy(office)]).toEqual([1, 0]);
    expect((await annualBalance(staff)).entitledDays).toBe(14);
    expect((await annualBalance(manager)).entitledDays).toBe(0);
  });

  test('unused days move once, up to the cap, and cannot be spent in both years', async ({
    team: { staff, manager },
    office,
  }) => {
    await office.grant(7, { year: 2026, userIds: [staff.id, manager.id] });
    await staff.call('requestLeave', office.leave('2026-12-07', '2026-12-11'));
    const query = { year: 2026, leaveTypeId: office.annual, capDays: '5' };
    expect((await office.admin.call('previewCarryOver', { query })).items).toMatchObject([
      { displayName: 'Line Manager', was: 0, becomes: 5 },
      { displayName: 'Site Worker', was: 0, becomes: 2 },
    ]);

    expect((await Promise.all([carry(office, 5), carry(office, 5)])).sort()).toEqual([0, 2]);
    expect(await annualBalance(manager, 2026)).toMatchObject({ entitledDays: 2, carriedOutDays: 5 });
    expect(await annualBalance(manager, 2027)).toMatchObject({ entitledDays: 5, carriedInDays: 5 });
    expect((await staff.refusal('requestLeave', office.leave('2026-12-14'))).code).toBe(
      'insufficient_balance',
    );
    expect((await staff.call('requestLeave', office.leave('2027-02-08', '2027-02-09'))).days).toBe(2);
    expect(
      (await office.admin.refusal('setEntitlements', office.grantOf(6.5, { year: 2026 }))).message,
    ).toContain('7 days used, pending or carried over in 2026');
  });

  test('copying after carrying over still gives the year its own entitlement', async ({ office }) => {
    await office.grant(14, { year: 2026 });
    await carry(office, 5);
    await copy(office);
    expect(await annualBalance(office.admin)).toMatchObject({ grantedDays: 14, entitledDays: 19 });
  });

  test('a lower cap takes back only the carried days that are unspent', async ({ office }) => {
    await office.grant(14, { year: 2026 });
    await carry(office, 10);
    await office.admin.call('requestLeave', office.leave('2027-02-08', '2027-02-10'));
    await carry(office, 1);
    expect(await annualBalance(office.admin)).toMatchObject({ entitledDays: 3, pendingDays: 3 });
    expect((await annualBalance(office.admin, 2026)).entitledDays).toBe(11);
  });
});
