import { id, instant } from '@lanyard/core/api/fields';
import type { User } from '@lanyard/core/api/home';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { InboxRow } from '@lanyard/core/api/requests';
import { rowOf } from '@lanyard/core/rules/approval';
import { kindOf, typesWhere, type TargetType } from '@lanyard/core/rules/kinds';
import { hasRole } from '@lanyard/core/rules/people';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { NIL as FIRST_ID } from 'uuid';
import { z } from 'zod';
import type { Call } from '../../platform/call';
import { readCursor, toPage } from '../../platform/database/paging';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { warningLabels } from './evidence';
import { REQUESTER_NAME, selectRequests, toRequest } from './records';

export type DeciderCall = Call & { user: Pick<User, 'id' | 'roles'> };

interface Decider {
  userId: string;
  isFinance: boolean;
  today: string;
}

function asDecider({ user, today }: DeciderCall): Decider {
  return { userId: user.id, isFinance: hasRole(user, 'finance'), today };
}

function isOneOf(types: TargetType[]): RawBuilder<boolean> {
  return sql`target_type = any (${sql.lit(`{${types.join()}}`)})`;
}

/** The sort key of each request that waits for this person. One in a payment run waits for the run. */
function waitingFor({
  userId,
  isFinance,
  today,
}: Slots<Decider>): AliasedRawBuilder<
  { id: string; targetType: TargetType; canWait: boolean; submittedAt: string },
  'waiting'
> {
  const key = sql`id, target_type, not (${isOneOf(typesWhere(({ urgent }) => urgent))}) as can_wait, submitted_at`;
  const forFinance = isOneOf(typesWhere(({ decider }) => decider === 'finance'));
  return sql<never>`(
    select ${key} from reporting_lines(${today}::date) line join requests using (user_id)
    where line.manager_id = ${userId} and status = 'pending' and not (${forFinance})
    union all
    select ${key} from requests
    where ${isFinance} and user_id <> ${userId}
      and status = 'pending' and ${forFinance} and payment_run_id is null
  )`.as('waiting');
}

interface InboxPage extends Decider {
  targetType?: TargetType;
  canWait: boolean;
  afterAt: string;
  afterId: string;
  rows: number;
  now: string;
}

const selectInbox = prepare(
  (db, { targetType, canWait, afterAt, afterId, rows, now, ...decider }: Slots<InboxPage>) => {
    const order = sql`waiting.can_wait, waiting.submitted_at, waiting.id`;
    let keys = db.selectFrom(waitingFor(decider)).selectAll();
    if (targetType) keys = keys.where('targetType', '=', targetType);
    keys = keys
      .where(sql<boolean>`(${order}) > (${canWait}, ${afterAt}, ${afterId})`)
      .orderBy(order)
      .limit(rows);

    return selectRequests(db)
      .innerJoin(keys.as('waiting'), 'waiting.id', 'requests.id')
      .select([REQUESTER_NAME, warningLabels(now).as('warnings')])
      .orderBy(order);
  },
);

const inboxKey = z.tuple([z.boolean(), instant, id]);

export async function inbox(
  call: DeciderCall,
  { targetType, ...page }: PageQuery & { targetType?: TargetType },
): Promise<Page<InboxRow>> {
  const [canWait, afterAt, afterId] = page.cursor
    ? readCursor(page.cursor, inboxKey)
    : [false, '-infinity', FIRST_ID];
  const stored = await selectInbox(call.db, {
    ...asDecider(call),
    targetType,
    canWait,
    afterAt,
    afterId,
    rows: page.limit + 1,
    now: call.now,
  });
  const rows = stored.map((row) =>
    Object.assign(rowOf(toRequest(row), row.requesterName, call.company.currency), {
      submittedAt: found(row.submittedAt),
      warnings: row.warnings,
    }),
  );
  return toPage(rows, page, (row) => [!kindOf(row).urgent, row.submittedAt, row.targetId]);
}

export function buildInboxCountQuery(decider: Slots<Decider>): RawBuilder<{ count: number }> {
  return sql`(select count(*) from ${waitingFor(decider)})`;
}

const countWaiting = prepare((_, decider: Slots<Decider>) => buildInboxCountQuery(decider));

export async function countToDecide(call: DeciderCall): Promise<number> {
  if (!hasRole(call.user, 'approver', 'finance')) return 0;
  return (await one(countWaiting(call.db, asDecider(call)))).count;
}
