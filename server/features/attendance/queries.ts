import type { Attendance } from '@lanyard/core/api/attendance';
import { LONGEST_SHIFT_HOURS } from '@lanyard/core/rules/attendance';
import type { Geofence } from '@lanyard/core/rules/geofence';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import { reportingLines } from '../requests/reporting';

/** When a record that is still open becomes overdue. As a sum, it keeps the planner on the index of open records. */
export const DEADLINE = sql<string>`clock_in_at + interval ${sql.lit(`${LONGEST_SHIFT_HOURS} hours`)}`;

const OWN_COLUMNS = [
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
  'correctionId',
  'originalClockOutAt',
  'reviewedAt',
  sql<string>`(select name from sites where sites.id = site_id)`.as('siteName'),
  sql<Attendance['status']>`case when clock_out_at is null then 'open' else 'closed' end`.as('status'),
  sql<number | null>`round(extract(epoch from clock_out_at - clock_in_at) / 60)::int`.as('minutes'),
] as const;

/** A record that its owner is opening or closing can have no correction, so none is looked for. */
const CLOCKED_COLUMNS = [...OWN_COLUMNS, sql<null>`null`.as('pendingCorrectionId')] as const;

export const ATTENDANCE_COLUMNS = [
  ...OWN_COLUMNS,
  sql<string | null>`case when auto_closed then (
    select id from corrections
    where user_id = attendance.user_id and attendance_id = attendance.id and status = 'pending'
  ) end`.as('pendingCorrectionId'),
] as const;

export const OWNER_NAME = sql<string>`(select display_name from users where users.id = user_id)`.as(
  'displayName',
);

const GEOFENCE = sql<Geofence>`(
  select json_build_object('lat', lat, 'lng', lng, 'radiusM', radius_m) from sites where sites.id = site_id
)`.as('geofence');

export const selectMySites = prepare((db, { userId, siteId }: Slots<{ userId: string; siteId?: string }>) => {
  const assigned = db.selectFrom('siteAssignments').select('siteId').where('userId', '=', userId);
  const sites = db
    .selectFrom('sites')
    .select(['id', 'name', 'lat', 'lng', 'radiusM', 'active'])
    .where('active', 'is', true)
    .where((eb) => eb('everyone', 'is', true).or('id', 'in', assigned));
  return siteId ? sites.where('id', '=', siteId) : sites.orderBy('name');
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
    .returning(CLOCKED_COLUMNS),
);

type Closing = Pick<Attendance, 'userId' | 'clockOutOffSite' | 'mocked' | 'fromBrowser'> & { now: string };

/** Gives no row when the person has no open record, or one that is overdue. */
export const updateClosed = prepare(
  (db, { userId, now, clockOutOffSite, mocked, fromBrowser }: Slots<Closing>) =>
    db
      .updateTable('attendance')
      .set({
        clockOutAt: sql`greatest(${now}, clock_in_at)`,
        clockOutOffSite,
        mocked: sql`mocked or ${mocked}`,
        fromBrowser: sql`from_browser or ${fromBrowser}`,
      })
      .where('userId', '=', userId)
      .where('clockOutAt', 'is', null)
      .where(DEADLINE, '>', now)
      .returning([...CLOCKED_COLUMNS, GEOFENCE]),
);

export const markOffSite = prepare((db, { id }: Slots<{ id: string }>) =>
  db.updateTable('attendance').set({ clockOutOffSite: true }).where('id', '=', id),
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

export function buildLatestRecordQuery(db: Database, userId: Expression<string>): Expression<Attendance> {
  return db
    .selectFrom('attendance')
    .select(ATTENDANCE_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('clockInAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(1));
}

export const selectRecord = prepare((db, { id, today }: Slots<{ id: string; today: string }>) =>
  db
    .selectFrom('attendance')
    .select([...ATTENDANCE_COLUMNS, OWNER_NAME, GEOFENCE, 'reviewedBy'])
    .select((eb) => [
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'reviewedBy')
        .as('reviewedByName'),
      eb
        .selectFrom(reportingLines(today))
        .select('line.managerId')
        .whereRef('line.userId', '=', 'attendance.userId')
        .as('managerId'),
    ])
    .where('id', '=', id),
);
