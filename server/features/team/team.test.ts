import { realEnd, workSite } from '@lanyard/test/server/attendance-steps';
import { statusesOf } from '@lanyard/test/server/client';
import { test as base } from '@lanyard/test/server/fixtures';
import { leaveOffice } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { describe, expect } from 'vitest';
import { beginCall } from '../../platform/call';
import { autoClose } from '../attendance/jobs';

const test = base.extend({
  site: async ({ company }, provide) => provide(await workSite(company)),
  hireReport: async ({ company, team }, provide) =>
    provide((displayName, fields) => company.hire({ displayName, managerId: team.manager.id, ...fields })),
  /** Asks for leave, which the manager then decides by the route named. */
  takeLeave: async ({ company, team }, provide) => {
    const { grant, leave } = await leaveOffice(company);
    await provide(async (person, decision, ...dates) => {
      await grant(20);
      const request = await person.call('requestLeave', leave(...dates));
      if (decision) await team.manager.call(decision, about(request, 'Noted'));
    });
  },
});

const byId = ({ id }) => ({ params: { id } });

async function pageByPage(person, name, query = {}) {
  const { items, nextCursor: cursor } = await person.call(name, { query: { ...query, limit: 1 } });
  return cursor ? [...items, ...(await pageByPage(person, name, { ...query, cursor }))] : items;
}

describe('today', () => {
  test('the team is listed by site, then on leave, then the rest', async ({
    company,
    team,
    site,
    hireReport,
    takeLeave,
  }) => {
    const dock = await workSite(company, { name: 'Dock' });
    await site.clockIn(await hireReport('Fitter'), '2027-02-01 07:00', { mocked: true });
    await dock.clockIn(team.staff, '2027-02-01 08:00');
    await dock.clockIn(team.finance, '2027-02-01 08:00');
    await takeLeave(await hireReport('Driver'), 'approveRequest', '2027-02-01', '2027-02-03');
    await takeLeave(await hireReport('Clerk'), null, '2027-02-01');
    await takeLeave(await hireReport('Clerk'), 'approveRequest', '2027-02-02');
    await hireReport('Leaver', { active: false });

    const { items, counts } = await team.manager.call('listTeam');
    expect(counts).toEqual({ onSite: 2, onLeave: 1, notIn: 2 });
    expect(items).toMatchObject([
      { displayName: 'Site Worker', siteName: 'Dock', clockInAt: '2027-02-01T08:00:00+08:00', mocked: false },
      { displayName: 'Fitter', siteName: 'North Yard', mocked: true },
      { displayName: 'Driver', presence: 'onLeave', leaveEndDate: '2027-02-03' },
      { displayName: 'Clerk', presence: 'notIn' },
      { displayName: 'Clerk', presence: 'notIn' },
    ]);
    expect(await pageByPage(team.manager, 'listTeam')).toEqual(items);
    expect((await team.manager.refusal('listTeam', { query: { cursor: 'broken' } })).status).toBe(400);
  });

  test('someone who forgot to clock out is on site until the 16th hour', async ({ team, site }) => {
    await site.clockIn(team.staff, '2027-02-01 08:00');
    await site.at('2027-02-01 23:59:59');
    expect((await team.manager.call('listTeam')).counts.onSite).toBe(1);
    await site.at('2027-02-02 00:00');
    expect((await team.manager.call('listTeam')).counts.onSite).toBe(0);
  });
});

test('the calendar shows the team’s working days of leave, and no reasons', async ({
  company,
  team,
  hireReport,
  takeLeave,
}) => {
  await company.db.insertInto('holidays').values({ date: '2027-02-08', name: 'New Year' }).execute();
  const driver = await hireReport('Driver');
  await takeLeave(team.staff, 'approveRequest', '2027-01-29', '2027-02-01');
  await takeLeave(team.staff, 'approveRequest', '2027-02-05', '2027-02-09', { reason: 'Hospital visit' });
  await takeLeave(driver, null, '2027-02-09', '2027-02-09', { halfDay: true });
  await takeLeave(driver, 'rejectRequest', '2027-02-15');
  await takeLeave(driver, 'approveRequest', '2027-02-26', '2027-03-01');
  await takeLeave(team.finance, null, '2027-02-09');

  const { items } = await team.manager.call('getTeamCalendar', { query: { date: '2027-02-14' } });
  expect(items).toHaveLength(28);
  expect(items.filter(({ approved, pending, holiday }) => approved || pending || holiday)).toMatchObject([
    { date: '2027-02-01', approved: 1 },
    { date: '2027-02-05', approved: 1 },
    { date: '2027-02-08', approved: 0, holiday: 'New Year' },
    { date: '2027-02-09', approved: 1, pending: 1 },
    { date: '2027-02-26', approved: 1 },
  ]);
  const absences = await pageByPage(team.manager, 'listTeamLeave', { date: '2027-02-09' });
  expect(absences).toMatchObject([
    { displayName: 'Driver', status: 'pending', halfDay: true },
    { displayName: 'Site Worker', status: 'approved', startDate: '2027-02-05' },
  ]);
  expect(JSON.stringify(absences)).not.toContain('Hospital');
});

describe('review', () => {
  test('auto-closed and mocked records wait until the manager accepts them', async ({
    company,
    team,
    site,
  }) => {
    const { staff, manager } = team;
    const plain = await site.work(staff, '2027-02-01 08:00', '2027-02-01 17:00');
    const mocked = await site.work(staff, '2027-02-02 08:00', '2027-02-02 17:00', { mocked: true });
    await site.work(team.finance, '2027-02-02 18:00', '2027-02-02 19:00', { mocked: true });
    const forgotten = await site.clockIn(staff, '2027-02-03 08:00');
    await site.at('2027-04-01 08:00');
    await autoClose.run(beginCall(company.services));
    const count = async () => (await manager.call('getHome')).toReview;
    expect(await pageByPage(manager, 'listRecordsToReview')).toMatchObject([
      { id: forgotten.id },
      { id: mocked.id },
    ]);
    expect(await count()).toBe(2);

    expect((await manager.refusal('acceptAttendance', byId(plain))).message).toBe(
      'This record needs no review',
    );
    expect(await statusesOf([1, 2].map(() => manager.send('acceptAttendance', byId(mocked))))).toEqual([
      200, 409,
    ]);
    expect(await staff.call('getAttendance', byId(mocked))).toMatchObject({
      mocked: true,
      correctionId: null,
      reviewedByName: 'Line Manager',
    });
    expect(await count()).toBe(1);
  });

  test('a record is not accepted while it is open, or while its correction is pending', async ({
    team,
    site,
  }) => {
    const record = await site.clockIn(team.staff, '2027-02-01 08:00', { mocked: true });
    const refused = async () => (await team.manager.refusal('acceptAttendance', byId(record))).message;
    expect(await refused()).toBe('This record can be accepted once they have clocked out');

    await site.at('2027-02-02 08:00');
    const correction = await team.staff.call('proposeRealEnd', realEnd(record, '2027-02-01', '17:00'));
    expect(await refused()).toBe('They have sent a correction. Decide that instead');
    await team.manager.call('rejectRequest', about(correction, 'You stayed for the pour'));
    expect((await team.manager.call('acceptAttendance', byId(record))).minutes).toBe(16 * 60);
  });

  test('nobody accepts their own record, and only their manager sees it', async ({
    company,
    team,
    site,
    hireReport,
  }) => {
    const foreman = await hireReport('Foreman', { roles: ['approver'] });
    const record = await site.work(foreman, '2027-02-01 08:00', '2027-02-01 17:00', { mocked: true });
    expect((await foreman.refusal('acceptAttendance', byId(record))).status).toBe(403);
    expect((await team.staff.refusal('listTeam')).status).toBe(403);

    const outsider = await company.hire({ roles: ['approver', 'finance', 'admin'] });
    for (const [name, subject] of [
      ['getAttendance', record],
      ['listMemberAttendance', foreman],
      ['acceptAttendance', record],
    ]) {
      expect((await outsider.refusal(name, byId(subject))).status).toBe(404);
      expect((await team.manager.call(name, byId(subject))).displayName).toBe('Foreman');
    }
  });
});

test('the team is the acting manager’s on their dates, and on no others', async ({ company, team, site }) => {
  const acting = await company.hire({ roles: ['approver'] });
  await company.db
    .insertInto('actingManagers')
    .values({
      managerId: team.manager.id,
      actingId: acting.id,
      startDate: '2027-02-02',
      endDate: '2027-02-02',
    })
    .execute();
  await site.work(team.staff, '2027-02-01 08:00', '2027-02-01 17:00', { mocked: true });
  const seenBy = async (person) => [
    (await person.call('listTeam')).items.length,
    (await person.call('listRecordsToReview')).items.length,
    (await person.send('listMemberAttendance', byId(team.staff))).status,
  ];

  for (const [time, inCharge, other] of [
    ['2027-02-01 23:59', team.manager, acting],
    ['2027-02-02 00:00', acting, team.manager],
    ['2027-02-03 00:00', team.manager, acting],
  ]) {
    await site.at(time);
    expect(await seenBy(inCharge)).toEqual([1, 1, 200]);
    expect(await seenBy(other)).toEqual([0, 0, 404]);
  }
});
