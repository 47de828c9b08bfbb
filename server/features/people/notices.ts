import type { Person } from '@lanyard/core/api/people';
import { AUDIT_FIELDS, sayChange, type AuditField } from '@lanyard/core/rules/audit';
import { sql } from 'kysely';
import { sendLetter, type Letter } from '../../platform/mail/letters';
import type { AuditedCall } from '../audit/log';
import type { Planned } from '../audit/plan';

/** The changes by which an administrator could take over an account or its money. */
const TOLD: AuditField[] = ['email', 'phone', 'bank', 'manager', 'link'];

export function noticesOf({ user }: AuditedCall, { before, after, changes }: Planned<Person>): Letter[] {
  const told = changes.filter(({ field, was }) => was !== null && TOLD.includes(field));
  if (!before || told.length === 0) return [];

  const paragraphs = [
    `${user?.displayName ?? 'The operator of the server'} has changed your details.`,
    told.map((change) => `${AUDIT_FIELDS[change.field]}: ${sayChange(change)}`).join('\n'),
    'If you did not expect this, tell your manager or IT support at once.',
  ];
  return [...new Set([after.email, before.email])].map((to) => ({
    to,
    subject: 'Your details in Lanyard have changed',
    paragraphs,
    link: { label: 'Open your profile', path: '/profile' },
  }));
}

/** One statement for any number. Each letter is a job of its own, so a retry repeats no other. */
export async function queueLetters({ db }: AuditedCall, letters: readonly Letter[]): Promise<void> {
  if (letters.length === 0) return;
  const jobs = JSON.stringify(letters.map((payload) => ({ identifier: sendLetter.name, payload })));
  await sql`select from graphile_worker.add_jobs(
    array(select json_populate_recordset(null::graphile_worker.job_spec, ${jobs}))
  )`.execute(db);
}
