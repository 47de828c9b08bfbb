import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { RecordToReview } from '@lanyard/core/api/team';
import { checkAcceptable } from '@lanyard/core/rules/attendance';
import { enforce, refuse } from '@lanyard/core/rules/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import { loadRecord } from '../attendance/actions';
import { ATTENDANCE_COLUMNS, OWNER_NAME } from '../attendance/queries';
import { reportingLines } from '../requests/reporting';
import { teamOf, type Team } from './members';

const NOT_THEIR_MANAGER = refuse('forbidden', 'Only their manager can accept this');

/** Those who have left are included, since their last hours are still to be paid. */
function unreviewed({ managerId, today }: Slots<Team>): RawBuilder<unknown> {
  return sql`(
    select id, clock_in_at from ${reportingLines(today)} join attendance using (user_id)
    where line.manager_id = ${managerId} and (auto_closed or mocked) and reviewed_at is null
  ) unreviewed`;
}

export function buildReviewCountQuery(team: Slots<Team>): RawBuilder<number> {
  return sql`(select count(*) from ${unreviewed(team)})`;
}

const selectUnreviewed = prepare((db, { beforeAt, beforeId, rows, ...team }: Slots<Team & NewestFirst>) =>
  db
    .selectFrom('attendance')
    .select([...ATTENDANCE_COLUMNS, OWNER_NAME])
    .where(
      sql<boolean>`id = any (array(
        select id from ${unreviewed(team)} where (clock_in_at, id) < (${beforeAt}, ${beforeId})
        order by clock_in_at desc, id desc limit ${rows}
      ))`,
    )
    .orderBy('clockInAt', 'desc')
    .orderBy('id', 'desc'),
);

export async function recordsToReview(call: StaffCall, page: PageQuery): Promise<Page<RecordToReview>> {
  const records = await selectUnreviewed(call.db, { ...teamOf(call), ...newestFirst(page) });
  return toPage(records, page, ({ clockInAt, id }) => [clockInAt, id]);
}

export async function acceptRecord(call: StaffCall, id: string): Promise<AttendanceDetail> {
  const { db, user, now } = call;
  await lockPerson(db, (await loadRecord(call, id)).record.userId);
  const { record, isManager } = await loadRecord(call, id);
  enforce(isManager ? checkAcceptable(record) : NOT_THEIR_MANAGER);

  await db
    .updateTable('attendance')
    .set({ reviewedAt: now, reviewedBy: user.id })
    .where('id', '=', id)
    .execute();
  return { ...record, reviewedAt: now, reviewedByName: user.displayName };
}
