import type { AuditField } from '@lanyard/core/rules/audit';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Call } from '../../platform/call';

/** A signed-in person's call, or with no user, a command that an operator runs. */
export interface AuditedCall extends Pick<Call, 'db' | 'now' | 'today'> {
  user?: { id: string; displayName: string };
}

/** One change, in the words in which an administrator will read it. */
export interface Change {
  /** The person or site that it is about. */
  subjectId?: string;
  subject: string;
  field: AuditField;
  /** Null for a first value. */
  was: string | null;
  became: string | null;
}

/** Writes any number of changes in one statement, as made by the call's user. */
export async function audit({ db, now, user }: AuditedCall, changes: readonly Change[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ subjectId, ...change }) => ({
    ...change,
    id: newId(),
    at: now,
    actor_id: user?.id,
    subject_id: subjectId,
  }));
  await sql`insert into audit_log select * from json_populate_recordset(null::audit_log, ${JSON.stringify(rows)})`.execute(
    db,
  );
}
