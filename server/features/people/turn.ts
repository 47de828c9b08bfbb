import { isActiveAdmin } from '@lanyard/core/rules/people';
import { FORBIDDEN, Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { AuditedCall } from '../audit/log';

/**
 * Administrators' changes run one after another, because their rules span people: two who remove each
 * other at the same moment must not both succeed. The turn lasts until the transaction ends.
 */
export async function takeAdminTurn({ db, user }: AuditedCall): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('lanyard administration'))`.execute(db);
  if (!user) return;

  // The turn before this one may have taken the caller's role.
  const caller = await db
    .selectFrom('users')
    .select(['roles', 'active'])
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (!isActiveAdmin(caller)) throw new Refused(FORBIDDEN);
}
