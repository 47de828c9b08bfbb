import type { ApprovalAction } from '@lanyard/core/api/requests';
import { factsOf } from '@lanyard/core/rules/approval';
import { kindOf, type AnyRequest } from '@lanyard/core/rules/kinds';
import type { Action } from '@lanyard/core/rules/statuses';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import { announce } from './announce';

interface Entry {
  targetId: string;
  version: number;
  actorId: string;
  actingForId: string | null;
  action: Action;
  comment: string | null;
  facts: string | null;
  at: string;
}

const insertEntryAndJob = prepareCommand((db, entry: Slots<Entry>) =>
  db
    .insertInto('approvalActions')
    .values({ ...entry, facts: sql`${entry.facts}::jsonb` })
    .returning(
      sql`(graphile_worker.add_job(
        ${sql.lit(announce.name)}, json_build_object('targetId', target_id, 'version', version)
      )).id`.as('jobId'),
    ),
);

/** Writes down what the caller has just done to `request`, and queues the mail about it. */
export async function addToTimeline(
  { db, user, now, company }: StaffCall,
  request: AnyRequest,
  action: Action,
  { comment, actingForId = null }: { comment?: string | null; actingForId?: string | null } = {},
): Promise<void> {
  // The timeline is shown to all who know of the request, so it keeps nothing confidential.
  const said = kindOf(request).conceal?.(request) ?? request;
  const facts = action === 'submit' ? JSON.stringify(factsOf(said, company.currency)) : null;
  await insertEntryAndJob(db, {
    targetId: request.id,
    version: request.version,
    actorId: user.id,
    actingForId,
    action,
    comment: comment || null,
    facts,
    at: now,
  });
}

const selectTimeline = prepare((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('approvalActions as entry')
    .innerJoin('users as actor', 'actor.id', 'entry.actorId')
    .leftJoin('users as absent', 'absent.id', 'entry.actingForId')
    .select(['entry.id', 'targetId', 'actorId', 'action', 'comment', 'facts', 'at'])
    .select(['actor.displayName as actorName', 'absent.displayName as actingForName'])
    .where('targetId', '=', id)
    .orderBy('version'),
);

export async function timelineOf(db: Database, { id, targetType }: AnyRequest): Promise<ApprovalAction[]> {
  return (await selectTimeline(db, { id })).map((entry) => ({ ...entry, targetType }));
}
