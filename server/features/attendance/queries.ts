import type { Attendance } from '@lanyard/core/api/attendance';
import { LONGEST_SHIFT_HOURS } from '@lanyard/core/rules/attendance';
import { sql } from 'kysely';
import type { NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';

const LONGEST_SHIFT = sql`interval ${sql.lit(`${LONGEST_SHIFT_HOURS} hours`)}`;

const ATTENDANCE_COLUMNS = [
  'id',
  'userId',
  'siteId',
  'clockInAt',
  'clockInLat',
  'clockInLng',
  'accuracyM',
  'distanceM',
  'clockOutAt',
  'clockOutOffSite',
  'autoClosed',
  'mocked',
  'fromBrowser',
  sql<string>`(select name from sites where sites.id = site_id)`.as('siteName'),
  sql<Attendance['status']>`case when clock_out_at is null then 'open' else 'closed' end`.as('status'),
  sql<number | null>`round(extract(epoch from clock_out_at - clock_in_at) / 60)::int`.as('minutes'),
] as const;

export const selectMySites = prepare((db, { userId, siteId }: Slots<{ userId: string; siteId?: string }>) => {
  const assigned = db.selectFrom('siteAssignments').select('siteId').where('userId', '=', userId);
  const sites = db
    .selectFrom('sites')
    .select(['id', 'name', 'lat', 'lng', 'radiusM', 'active'])
    .where('active', 'is', true)
    .where((eb) => eb('everyone', 'is', true).or('id', 'in', assigned));
  return siteId ? sites.where('id', '=', siteId) : sites.orderBy('name');
});

/** Ends each forgotten record at its 16th hour, however much later this runs: one person's, or everyone's. */
export const closeOverdue = prepare((db, { now, userId }: Slots<{ now: string; userId?: string }>) => {
  const overdue = db
    .updateTable('attendance')
    .set({ clockOutAt: sql`clock_in_at + ${LONGEST_SHIFT}`, autoClosed: true })
    .where('clockOutAt', 'is', null)
    .where('clockInAt', '<=', sql<string>`${now}::timestamptz - ${LONGEST_SHIFT}`);
  return userId ? overdue.where('userId', '=', userId) : overdue;
});

type Opening = Pick<
  Attendance,
  | 'id'
  | 'userId'
  | 'siteId'
  | 'clockInAt'
  | 'clockInLat'
  | 'clockInLng'
  | 'accuracyM'
  | 'distanceM'
  | 'mocked'
  | 'fromBrowser'
>;

/** Gives no row when the person already has an open record. */
export const insertOpen = prepare((db, record: Slots<Opening>) =>
  db
    .insertInto('attendance')
    .values(record)
    .onConflict((conflict) => conflict.column('userId').where('clockOutAt', 'is', null).doNothing())
    .returning(ATTENDANCE_COLUMNS),
);

export const selectOpenSite = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db
    .selectFrom('attendance')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['attendance.id', 'lat', 'lng', 'radiusM'])
    .where('userId', '=', userId)
    .where('clockOutAt', 'is', null)
    .forUpdate('attendance'),
);

export const updateClosed = prepare(
  (
    db,
    {
      id,
      now,
      offSite,
      mocked,
    }: Slots<{ id: string; now: string; offSite: boolean | null; mocked: boolean }>,
  ) =>
    db
      .updateTable('attendance')
      .set({
        clockOutAt: sql`greatest(${now}, clock_in_at)`,
        clockOutOffSite: offSite,
        mocked: sql`mocked or ${mocked}`,
      })
      .where('id', '=', id)
      .returning(ATTENDANCE_COLUMNS),
);

export const selectHistory = prepare(
  (db, { userId, since, beforeAt, beforeId, rows }: Slots<NewestFirst & { userId: string; since: string }>) =>
    db
      .selectFrom('attendance')
      .select(ATTENDANCE_COLUMNS)
      .where('userId', '=', userId)
      .where('clockInAt', '>=', since)
      .where(sql<boolean>`(clock_in_at, id) < (${beforeAt}, ${beforeId})`)
      .orderBy('clockInAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rows),
);
