import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { DecidedRow } from '@lanyard/core/api/requests';
import { rowOf } from '@lanyard/core/rules/approval';
import type { TargetType } from '@lanyard/core/rules/kinds';
import { found } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import { REQUESTER_NAME, selectRequests, toRequest } from './records';

interface Filter extends NewestFirst {
  userId: string;
  targetType?: TargetType;
}

const selectDecided = prepare((db, { userId, targetType, beforeAt, beforeId, rows }: Slots<Filter>) => {
  let query = selectRequests(db).select(REQUESTER_NAME).where('decidedBy', '=', userId);
  if (targetType) query = query.where('targetType', '=', targetType);
  return query
    .where(sql<boolean>`(decided_at, id) < (${beforeAt}, ${beforeId})`)
    .orderBy('decidedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rows);
});

export async function decidedByMe(
  { db, user, company }: StaffCall,
  { targetType, ...page }: PageQuery & { targetType?: TargetType },
): Promise<Page<DecidedRow>> {
  const stored = await selectDecided(db, { userId: user.id, targetType, ...newestFirst(page) });
  const rows = stored.map((row) =>
    Object.assign(rowOf(toRequest(row), row.requesterName, company.currency), {
      decidedAt: found(row.decidedAt),
    }),
  );
  return toPage(rows, page, ({ decidedAt, targetId }) => [decidedAt, targetId]);
}
