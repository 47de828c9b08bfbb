import { DECIDERS, type InboxRow } from '@lanyard/core/api/requests';
import type { Day } from '@lanyard/core/rules/calendar';
import { isDigestTime, sayRequest, sayWait } from '@lanyard/core/rules/inbox';
import { sayCount } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { inTransaction, type Call } from '../../platform/call';
import { defineJob } from '../../platform/jobs';
import { sendLetter, type Letter } from '../../platform/mail/letters';
import { countToDecide, inbox, type DeciderCall } from './inbox';

const MOST_LISTED = 10;

/** True for one caller a day, on however many servers, and for none on a company holiday. */
async function takeTodaysTurn({ db, today }: Call): Promise<boolean> {
  const { rows } = await sql`
    insert into digest_days
    select ${today}::date where not exists (select from holidays where date = ${today})
    on conflict do nothing returning day`.execute(db);
  return rows.length > 0;
}

function sayRow(row: InboxRow, today: Day): string {
  return `${[sayRequest(row), sayWait(row.submittedAt, today), ...row.warnings].join('. ')}.`;
}

export async function digestFor(call: DeciderCall): Promise<Omit<Letter, 'to'> | null> {
  const count = await countToDecide(call);
  if (count === 0) return null;

  const { items } = await inbox(call, { limit: MOST_LISTED });
  const paragraphs = items.map((row) => sayRow(row, call.today));
  if (count > items.length) paragraphs.push(`And ${count - items.length} more.`);
  return {
    subject: `${sayCount(count, 'request is', 'requests are')} waiting for you`,
    paragraphs,
    link: { label: 'Open your approvals', path: '/approvals' },
  };
}

/** The day's turn and its letters commit together, so a crash neither loses nor repeats them. */
export const morningDigest = defineJob({
  name: 'morning_digest',
  // The schedule is in UTC, and every zone's hour starts on one of its quarters.
  every: '*/15 * * * *',
  async run(outside) {
    if (!isDigestTime(outside.now)) return;
    await inTransaction(outside, async (call) => {
      if (!(await takeTodaysTurn(call))) return;
      const deciders = await call.db
        .selectFrom('users')
        .select(['id', 'email', 'roles'])
        .where(sql<boolean>`active and roles && ${DECIDERS}`)
        .execute();
      for (const user of deciders) {
        const digest = await digestFor({ ...call, user });
        if (digest) await sendLetter.queue(call.db, { to: user.email, ...digest });
      }
    });
  },
});
