import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { RequestBase } from '@lanyard/core/api/request-base';
import type { RequestOf, TargetType } from '@lanyard/core/rules/kinds';
import type { Status } from '@lanyard/core/rules/statuses';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import type { DB } from '../../platform/database/tables';
import { prepareByKind, selectRequests, toRequest } from './records';

interface Filter extends NewestFirst {
  userId: string;
  status?: Status;
  orStatus?: Status;
}

function applyFilter<Row>(
  requests: SelectQueryBuilder<DB, 'requests', Row>,
  { userId, status, orStatus, beforeAt, beforeId, rows }: Slots<Filter>,
): SelectQueryBuilder<DB, 'requests', Row> {
  const query = requests
    .where('userId', '=', userId)
    .where(sql<boolean>`(created_at, id) < (${beforeAt}, ${beforeId})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rows);
  return status ? query.where('status', 'in', orStatus ? [status, orStatus] : [status]) : query;
}

const selectAllKinds = prepare((db, filter: Slots<Filter>) => applyFilter(selectRequests(db), filter));
const selectOneKind = prepareByKind<Filter, RequestBase>(applyFilter);

/** The caller's own requests, of one kind or of all. */
export async function myRequests<Type extends TargetType>(
  { db, user }: StaffCall,
  { targetType, status, ...page }: PageQuery & { targetType?: Type; status?: Status },
): Promise<Page<RequestOf<Type>>> {
  const orStatus = status === 'approved' ? 'paid' : undefined;
  const filter: Filter = { userId: user.id, status, orStatus, ...newestFirst(page) };
  const requests = targetType
    ? await selectOneKind(db, targetType, filter)
    : (await selectAllKinds(db, filter)).map(toRequest);
  return toPage(requests, page, ({ createdAt, id }) => [createdAt, id]) as Page<RequestOf<Type>>;
}

export function buildPendingCountQuery(userId: Expression<string>): RawBuilder<number> {
  return sql`(select count(*) from requests where user_id = ${userId} and status = 'pending')`;
}
