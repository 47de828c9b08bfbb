import { realEnd, workSite } from '@lanyard/test/server/attendance-steps';
import { statusesOf } from '@lanyard/test/server/client';
import { test as base } from '@lanyard/test/server/fixtures';
import { leaveOffice } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { describe, expect } from 'vitest';

const test = base.extend({
  site: async ({ company }, provide) => provide(await workSite(company)),
  /** Opened on Monday at 08:00 and never closed. It is now Tuesday, 07:00. */
  forgotten: async ({ site, team }, provide) => {
    const record = await site.clockIn(team.staff, '2027-02-01 08:00');
    await site.at('2027-02-02 07:00');
    await provide(record);
  },
});

const recordsOf = async (person) => (await person.call('listAttendance')).items;
const toReview = async (manager) => (await manager.call('listRecordsToReview')).items;

describe('the real end of an auto-closed record', () => {
  test('changes the record only once approved, and keeps the original', async ({ team, forgotten }) => {
    const correction = await team.staff.call('proposeRealEnd', realEnd(forgotten, '2027-02-01', '17:30'));
    expect(await toReview(team.manager)).toMatchObject([
      { minutes: 16 * 60, correctionId: null, pendingCorrectionId: correction.id },
    ]);
    expect((await team.manager.call('listApprovals')).items).toMatchObject([
      { title: 'Missed clock-out', figure: '9 h 30 min', warnings: [] },
    ]);

    await team.manager.call('approveRequest', about(correction));
    expect(await recordsOf(team.staff)).toMatchObject([
      {
        clockOutAt: '2027-02-01T17:30:00+08:00',
        originalClockOutAt: '2027-02-02T00:00:00+08:00',
        autoClosed: true,
        correctionId: correction.id,
        pendingCorrectionId: null,
      },
    ]);
    expect(await toReview(team.manager)).toEqual([]);
    const again = await team.staff.refusal('proposeRealEnd', realEnd(forgotten, '2027-02-01', '18:00'));
    expect(again.message).toBe('This record is already corrected');
  });

  test('can be proposed again once rejected or cancelled, and not while pending', async ({
    team,
    forgotten,
  }) => {
    const input = realEnd(forgotten, '2027-02-01', '22:00');
    const first = await team.staff.call('proposeRealEnd', input);
    expect((await team.staff.refusal('proposeRealEnd', input)).status).toBe(409);

    await team.manager.call('rejectRequest', about(first, 'The gate shut at six'));
    expect(await toReview(team.manager)).toMatchObject([{ minutes: 16 * 60, pendingCorrectionId: null }]);
    const second = await team.staff.call('proposeRealEnd', input);
    await team.staff.call('takeBackRequest', { params: about(second).params });
    expect((await team.staff.call('proposeRealEnd', input)).status).toBe('pending');
  });

  test('is after the start, at most 24 hours on, and not in the future', async ({
    team,
    site,
    forgotten,
  }) => {
    const refusalOf = async (date, time) =>
      (await team.staff.refusal('proposeRealEnd', realEnd(forgotten, date, time))).fields.endTime;
    expect(await refusalOf('2027-02-01', '08:00')).toBe(
      'The end must be after the start (1 Feb 2027, 08:00)',
    );
    expect(await refusalOf('2027-02-02', '07:01')).toBe('2 Feb 2027, 07:01 is in the future');
    await site.at('2027-02-02 09:00');
    expect(await refusalOf('2027-02-02', '08:01')).toBe('That is 24 h 1 min (limit 24 h)');
    await team.staff.call('proposeRealEnd', realEnd(forgotten, '2027-02-02', '08:00'));
  });

  test('can reach the next clock-in and not pass it', async ({ team: { staff }, site, forgotten }) => {
    await site.clockIn(staff, '2027-02-02 07:00');
    await site.at('2027-02-02 09:00');
    const refusal = await staff.refusal('proposeRealEnd', realEnd(forgotten, '2027-02-02', '07:01'));
    expect(refusal.message).toBe('This overlaps the record open since 2 Feb 2027, 07:00');
    await staff.call('proposeRealEnd', realEnd(forgotten, '2027-02-02', '07:00'));
  });

  test('is its owner’s to propose, and no other record has one', async ({ team, site, forgotten }) => {
    for (const other of [team.manager, team.finance]) {
      expect((await other.refusal('proposeRealEnd', realEnd(forgotten, '2027-02-01', '17:00'))).status).toBe(
        404,
      );
    }
    const plain = await site.work(team.staff, '2027-02-02 08:00', '2027-02-02 17:00');
    const refusal = await team.staff.refusal('proposeRealEnd', realEnd(plain, '2027-02-02', '16:00'));
    expect(refusal.message).toBe('Only an auto-closed record can be corrected');
  });
});

describe('a missed day', () => {
  test('becomes one record with no position, however often it is approved', async ({ team, site }) => {
    const night = site.missedDay('2027-01-29', '22:00', '06:00', { endsNextDay: true });
    const correction = await team.staff.call('proposeMissedDay', night);
    expect(await recordsOf(team.staff)).toEqual([]);

    const approvals = [1, 2].map(() => team.manager.send('approveRequest', about(correction)));
    expect(await statusesOf(approvals)).toEqual([200, 409]);
    expect(await recordsOf(team.staff)).toMatchObject([
      {
        clockInAt: '2027-01-29T22:00:00+08:00',
        minutes: 8 * 60,
        clockInLat: null,
        correctionId: correction.id,
      },
    ]);
  });

  test('ends by now, and is at most 90 days old', async ({ team: { staff }, site: { missedDay } }) => {
    const codeOf = async (...times) => (await staff.refusal('proposeMissedDay', missedDay(...times))).code;
    expect(await codeOf('2027-02-01', '08:00', '09:01')).toBe('in_future');
    expect(await codeOf('2027-02-02', '08:00', '08:30')).toBe('in_future');
    expect(await codeOf('2027-01-29', '22:00', '06:00')).toBe('end_before_start');
    expect(await codeOf('2026-11-02', '08:00', '17:00')).toBe('too_old');
    await staff.call('proposeMissedDay', missedDay('2027-02-01', '08:00', '09:00'));
    await staff.call('proposeMissedDay', missedDay('2026-11-03', '08:00', '17:00'));
  });

  test('needs a reason, and a site that is mine', async ({ company, team: { staff }, site }) => {
    const refusalOf = (more) =>
      staff.refusal('proposeMissedDay', site.missedDay('2027-01-29', '08:00', '17:00', more));
    expect((await refusalOf({ reason: ' ' })).fields).toEqual({ reason: 'Say what happened' });
    const theirs = await company.addSite({ name: 'Theirs', everyone: false });
    for (const siteId of [theirs.id, crypto.randomUUID()])
      expect((await refusalOf({ siteId })).status).toBe(404);
  });

  test('may touch a record, to the minute shown, and not overlap it', async ({ team: { staff }, site }) => {
    await site.work(staff, '2027-02-01 10:00:20', '2027-02-01 12:00:30');
    await site.at('2027-02-01 18:00');
    for (const times of [
      ['08:00', '10:01'],
      ['11:59', '17:00'],
      ['10:30', '11:00'],
    ]) {
      const { message } = await staff.refusal('proposeMissedDay', site.missedDay('2027-02-01', ...times));
      expect(message).toBe('This overlaps the record of 1 Feb 2027, 10:00 – 12:00');
    }
    await staff.call('proposeMissedDay', site.missedDay('2027-02-01', '08:00', '10:00'));
    const after = await staff.call('proposeMissedDay', site.missedDay('2027-02-01', '12:00', '17:00'));
    expect(after.startAt).toBe('2027-02-01T12:00:30+08:00');
  });

  test('sent four times at once goes pending once, and is in nobody else’s way', async ({ team, site }) => {
    const input = site.missedDay('2027-01-29', '08:00', '17:00');
    const attempts = [1, 2, 3, 4].map(() => team.staff.send('proposeMissedDay', input));
    expect(await statusesOf(attempts)).toEqual([200, 422, 422, 422]);
    await team.staff.call('proposeMissedDay', site.missedDay('2027-01-29', '17:00', '18:00'));
    await team.finance.call('proposeMissedDay', input);
  });

  test('is checked again at approval, which a server with a slow clock can make matter', async ({
    team,
    site,
  }) => {
    const correction = await team.staff.call(
      'proposeMissedDay',
      site.missedDay('2027-02-01', '07:00', '09:00'),
    );
    await site.clockIn(team.staff, '2027-02-01 08:59');
    expect((await team.manager.refusal('approveRequest', about(correction))).code).toBe('in_future');
    await site.at('2027-02-01 10:00');
    expect((await team.manager.refusal('approveRequest', about(correction))).code).toBe('overlap');
    expect((await team.manager.call('listApprovals')).items).toHaveLength(1);
  });
});

test('the inbox marks a correction of a mocked record, and one on a day of leave', async ({
  company,
  team,
  site,
}) => {
  const { grant, leave } = await leaveOffice(company);
  await grant(5);
  await team.manager.call(
    'approveRequest',
    about(await team.staff.call('requestLeave', leave('2027-01-28'))),
  );
  for (const date of ['2027-01-27', '2027-01-28']) {
    await team.staff.call('proposeMissedDay', site.missedDay(date, '08:00', '17:00'));
  }
  const mocked = await site.clockIn(team.staff, '2027-02-01 09:00', { mocked: true });
  await site.at('2027-02-02 09:00');
  await team.staff.call('proposeRealEnd', realEnd(mocked, '2027-02-01', '17:00'));

  const { items } = await team.manager.call('listApprovals');
  expect(items.map(({ warnings }) => warnings)).toEqual([[], ['On leave that day'], ['Simulated location']]);
});

describe('in Berlin', () => {
  test.override({ options: { timeZone: 'Europe/Berlin', now: '2027-03-29T09:00:00+02:00' } });

  test('a missed night on which the clocks went forward is an hour shorter', async ({ team, site }) => {
    const night = site.missedDay('2027-03-27', '22:00', '06:00', { endsNextDay: true });
    await team.manager.call('approveRequest', about(await team.staff.call('proposeMissedDay', night)));
    expect(await recordsOf(team.staff)).toMatchObject([
      { clockInAt: '2027-03-27T22:00:00+01:00', clockOutAt: '2027-03-28T06:00:00+02:00', minutes: 7 * 60 },
    ]);
  });
});
