import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { RequestOf, TargetType } from '@lanyard/core/rules/kinds';
import type { Status } from '@lanyard/core/rules/statuses';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { selectRequests, toRequest } from './records';

interface Filter extends NewestFirst {
  userId: string;
  targetType?: TargetType;
  status?: Status;
  orStatus?: Status;
}

const selectMine = prepare(
  (db, { userId, targetType, status, orStatus, beforeAt, beforeId, rows }: Slots<Filter>) => {
    let query = selectRequests(db).where('userId', '=', userId);
    if (targetType) query = query.where('targetType', '=', targetType);
    if (status) query = query.where('status', 'in', orStatus ? [status, orStatus] : [status]);
    return query
      .where(sql<boolean>`(created_at, id) < (${beforeAt}, ${beforeId})`)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rows);
  },
);

/** The caller's own requests, of one kind or of all. */
export async function myRequests<Type extends TargetType>(
  { db, user }: StaffCall,
  { targetType, status, ...page }: PageQuery & { targetType?: Type; status?: Status },
): Promise<Page<RequestOf<Type>>> {
  const orStatus = status === 'approved' ? 'paid' : undefined;
  const rows = await selectMine(db, { userId: user.id, targetType, status, orStatus, ...newestFirst(page) });
  return toPage(rows.map(toRequest), page, ({ createdAt, id }) => [createdAt, id]) as Page<RequestOf<Type>>;
}

const countPending = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db
    .selectFrom('requests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('status', '=', sql.lit('pending')),
);

export async function countMineWaiting({ db, user }: StaffCall): Promise<number> {
  return (await one(countPending(db, { userId: user.id }))).count;
}
