import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { digestsTo, runDigest } from '../server/approval-steps';
import { clientFor } from '../server/client';
import { about, openRequest } from '../server/steps';
import { getId, startUpgradedCompany } from './fixture';

const RELEASE = {
  lastMigration: '0012-immutable-records.sql',
  fixtureFile: 'release-1.sql',
  now: '2027-02-01T09:00:00+08:00',
};

const EXPECTED_REQUESTS = {
  claim: {
    status: 'approved',
    version: 3,
    amount: '120.55',
    currency: 'SGD',
    category: 'meals',
    expenseDate: '2027-01-08',
    description: 'Café lunch, 午餐',
    photoIds: [getId('receipt')],
    lat: 1.3001,
    lng: 103.8002,
    accuracyM: 12.5,
    mocked: true,
    fromBrowser: true,
    submittedAt: '2027-01-11T09:00:00+08:00',
    decidedAt: '2027-01-11T10:00:00+08:00',
    timeline: [
      { action: 'submit', actorName: 'Site Worker', facts: [{ label: 'Amount', value: 'SGD 120.55' }] },
      { action: 'approve', actorName: 'Line Manager', comment: 'Agreed', at: '2027-01-11T10:00:00+08:00' },
    ],
  },
  withdrawal: {
    status: 'paid',
    amount: '70.10',
    bankLast4: '0007',
    paidAt: '2027-01-20T10:00:00+08:00',
    timeline: [{ action: 'submit' }, { action: 'pay', comment: 'GIRO 0120' }],
  },
  medical: {
    status: 'approved',
    amount: '300.00',
    relation: 'child',
    description: 'Appendix operation',
    photoIds: [getId('document')],
    paymentRunId: getId('open run'),
    timeline: [{ action: 'submit' }, { action: 'approve' }],
  },
  leave: {
    status: 'approved',
    leaveTypeName: 'Study',
    startDate: '2027-12-31',
    endDate: '2028-01-03',
    halfDay: false,
    days: 2,
    reason: 'Examination',
    timeline: [{ action: 'submit' }, { action: 'approve' }],
  },
  overtime: {
    status: 'pending',
    siteName: 'North Yard',
    date: '2027-01-28',
    startTime: '22:00',
    endTime: '01:30',
    hours: 3.5,
    reason: 'Concrete pour',
    timeline: [{ action: 'submit' }],
  },
  correction: {
    status: 'approved',
    attendanceId: getId('corrected attendance'),
    startAt: '2027-01-18T08:00:00+08:00',
    endAt: '2027-01-18T17:00:00+08:00',
    reason: 'Battery ran out',
    timeline: [{ action: 'submit' }, { action: 'approve' }],
  },
};

let company, worker, manager, finance, admin;

/** The clients use the sessions that the fixture stored. */
async function upgradeCompany() {
  company = await startUpgradedCompany(RELEASE);
  [worker, manager, finance, admin] = ['worker', 'manager', 'finance', 'admin'].map((name) =>
    clientFor(company.url, `${name}-token`),
  );
}

describe('reading the data of release 1 after an upgrade', () => {
  beforeAll(upgradeCompany);
  afterAll(() => company.close());

  test('the fixture fills every table of its release', () => {
    expect(company.emptyTables).toEqual([]);
  });

  test('users keep their details, roles, links and sites', async () => {
    expect((await admin.call('listUsers')).items).toMatchObject([
      { displayName: 'Finance Officer', roles: ['staff', 'approver', 'finance'] },
      {
        displayName: 'Former Worker',
        active: false,
        linked: false,
        lockedUntil: '2027-02-01T09:10:00+08:00',
      },
      { displayName: 'Line Manager', roles: ['staff', 'approver'] },
      { displayName: 'Office Admin', roles: ['staff', 'admin'] },
      {
        displayName: 'Site Worker',
        email: 'worker@example.com',
        phone: '+6581230004',
        roles: ['staff'],
        managerId: getId('manager'),
        bankLast4: '0042',
        employeeNo: 'E004',
        siteIds: [getId('site')],
        linked: true,
      },
    ]);
  });

  test('the acting manager keeps their term', async () => {
    expect((await admin.call('listActingManagers')).items).toMatchObject([
      {
        managerId: getId('manager'),
        actingId: getId('finance'),
        startDate: '2027-03-01',
        endDate: '2027-03-05',
      },
    ]);
  });

  test('the site keeps its geofence', async () => {
    expect((await worker.call('listMySites')).items).toMatchObject([
      { name: 'North Yard', lat: 1.3, lng: 103.8, radiusM: 200 },
    ]);
  });

  test('the policy keeps its limits', async () => {
    expect(await admin.call('getPolicy')).toMatchObject({
      medicalAnnualCap: '2000.00',
      claimMaxPerItem: '999.99',
      minWithdrawal: '10.00',
      supportNote: 'Call extension 12',
    });
  });

  test.for(Object.keys(EXPECTED_REQUESTS))(
    'the %s request keeps its fields and timeline',
    async (targetType) => {
      expect(await openRequest(worker, { targetType, id: getId(targetType) })).toMatchObject(
        EXPECTED_REQUESTS[targetType],
      );
    },
  );

  test('a draft stays listed and a deleted draft stays hidden', async () => {
    const { items } = await worker.call('listClaims', { query: { status: 'draft' } });
    expect(items).toMatchObject([{ description: 'Unfinished', amount: null }]);
  });

  test.for(['receipt', 'document'])('the decider opens the %s at its stored path', async (name) => {
    await mkdir(join(company.mediaDir, '2027-01'), { recursive: true });
    await writeFile(join(company.mediaDir, '2027-01', `${name}.full.jpg`), name);
    expect(String(await manager.call('getPhoto', { params: { id: getId(name) } }))).toBe(name);
  });

  test('the wallet balance is exact', async () => {
    expect((await worker.call('getWallet')).available).toBe('50.45');
  });

  test('the medical allowance counts the approved amount', async () => {
    expect(await worker.call('getMedicalAllowance')).toMatchObject({ used: '300.00', remaining: '1700.00' });
  });

  test('the leave balance counts carried days, earlier days and this year’s part of the leave', async () => {
    const { items } = await worker.call('listLeaveBalances');
    expect(items.find(({ name }) => name === 'Study')).toMatchObject({ entitledDays: 16.5, usedDays: 2.5 });
  });

  test('the holiday is listed', async () => {
    expect((await worker.call('listHolidays')).items).toMatchObject([
      { date: '2027-08-09', name: 'National Day' },
    ]);
  });

  test('attendance keeps its position, correction and original end', async () => {
    expect((await worker.call('listAttendance')).items).toMatchObject([
      { status: 'open', clockInAt: '2027-02-01T08:00:00+08:00' },
      {
        clockInLat: 1.3004,
        clockInLng: 103.8,
        accuracyM: 20,
        distanceM: 44.5,
        minutes: 540,
        autoClosed: true,
        correctionId: getId('correction'),
        originalClockOutAt: '2027-01-19T00:00:00+08:00',
        reviewedAt: '2027-01-19T10:00:00+08:00',
      },
    ]);
  });

  test('payment runs keep their numbers, totals and references', async () => {
    expect((await finance.call('listPaymentRuns')).items).toMatchObject([
      { number: 2, status: 'open', count: 1, total: '300.00' },
      {
        number: 1,
        status: 'paid',
        count: 1,
        total: '70.10',
        reference: 'GIRO 0120',
        exportedByName: 'Finance Officer',
      },
    ]);
  });

  test('the lead is found by search, with its meeting', async () => {
    expect((await worker.call('listLeads', { query: { q: 'two units' } })).items).toMatchObject([
      {
        company: 'Harbour Cranes',
        contactName: 'Head Buyer',
        phone: '+65 6123 4567',
        email: 'buyer@example.com',
        estValue: '45000.50',
        notes: 'Two units',
        nextMeeting: {
          title: 'Site walk',
          startAt: '2027-02-02T10:00:00+08:00',
          durationMin: 45,
          location: 'Gate 3',
          deviceEventId: 'event-17',
        },
      },
    ]);
  });

  test('the pipeline keeps its totals', async () => {
    expect((await worker.call('listLeads')).stages).toContainEqual({
      stage: 'proposal',
      count: 1,
      total: '45000.50',
    });
  });

  test('the audit log keeps its entry', async () => {
    expect((await admin.call('listAudit')).items).toMatchObject([
      { actorName: 'Office Admin', subject: 'Site Worker', field: 'bank', was: '0007', became: '0042' },
    ]);
  });

  test('the checklist still reports the mail failure', async () => {
    expect((await admin.call('getChecklist')).deliveryFaults).toMatchObject([
      { channel: 'mail', reason: 'Try later' },
    ]);
  });
});

describe('continuing the work of release 1 after an upgrade', () => {
  beforeAll(upgradeCompany);
  afterAll(() => company.close());

  test('a code that was already sent signs in', async () => {
    const body = { challengeId: getId('challenge'), code: '123456' };
    expect((await company.stranger.call('confirmCode', { body })).user.id).toBe(getId('worker'));
  });

  test('a retry with a stored Idempotency-Key gets the first response', async () => {
    const body = { date: '2027-08-09', name: 'Renamed' };
    const holiday = await admin.call('addHoliday', { body, headers: { 'idempotency-key': 'stored-key' } });
    expect(holiday.name).toBe('National Day');
  });

  test('the open attendance record can be closed', async () => {
    expect(await worker.call('clockOut')).toMatchObject({ id: getId('open attendance'), minutes: 60 });
  });

  test('the open payment run can be paid', async () => {
    const run = await finance.call('payPaymentRun', {
      params: { id: getId('open run') },
      body: { version: 1 },
    });
    expect(run).toMatchObject({ status: 'paid', total: '300.00' });
  });

  test('queued mail is delivered', async () => {
    await company.runJobs();
    expect(company.inbox.messages.map(({ subject }) => subject)).toEqual(
      expect.arrayContaining([
        'Queued before the upgrade',
        'To decide: Overtime from Site Worker',
        expect.stringContaining('You did not clock out'),
      ]),
    );
  });

  test('today’s digest is not sent a second time', async () => {
    await runDigest(company, RELEASE.now);
    expect(digestsTo(company, { email: 'manager@example.com' })).toEqual([]);
  });

  test('approved leave can be cancelled', async () => {
    const leave = await worker.call('takeBackRequest', about({ targetType: 'leave', id: getId('leave') }));
    expect(leave).toMatchObject({ status: 'cancelled', version: 3 });
  });
});
