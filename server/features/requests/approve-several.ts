import type { SeenRequest, SeveralApproved } from '@lanyard/core/api/requests';
import { Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { lockRequesters } from '../../platform/database/locks';
import { decideLocked } from './actions';

/** Each is approved just as it would be alone. One that is refused is skipped, and the rest stand. */
export async function approveSeveral(call: StaffCall, seen: SeenRequest[]): Promise<SeveralApproved> {
  const { db } = call;
  const byId = new Map(seen.map((request) => [request.targetId, request]));
  await lockRequesters(db, [...byId.keys()]);

  const outcome: SeveralApproved = { approved: [], skipped: [] };
  for (const { targetType, targetId, version } of byId.values()) {
    // A kind may still refuse after the status has been written.
    await sql`savepoint approval`.execute(db);
    try {
      await decideLocked(call, { targetType, id: targetId }, 'approve', { version });
      outcome.approved.push({ targetType, targetId });
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      await sql`rollback to savepoint approval`.execute(db);
      outcome.skipped.push({ targetType, targetId, code: error.refusal.code, message: error.message });
    }
  }
  return outcome;
}
