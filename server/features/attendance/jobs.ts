import { LONGEST_SHIFT_HOURS } from '@lanyard/core/rules/attendance';
import { dayOf } from '@lanyard/core/rules/calendar';
import { sayDay, sayInstant } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { prepare, type Slots } from '../../platform/database/prepare';
import { defineJob, type Job } from '../../platform/jobs';
import { sendLetter } from '../../platform/mail/letters';
import { DEADLINE } from './queries';

export const tellOfAutoClose = defineJob<{ id: string }>({
  name: 'tell_of_auto_close',
  async run(call, { id }) {
    const record = await call.db
      .selectFrom('attendance')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('sites', 'sites.id', 'siteId')
      .select(['email', 'name as siteName', 'clockInAt'])
      .where('attendance.id', '=', id)
      .where('users.active', 'is', true)
      .executeTakeFirst();
    if (!record) return;

    const { email, siteName, clockInAt } = record;
    await sendLetter.run(call, {
      to: email,
      subject: `You did not clock out on ${sayDay(dayOf(clockInAt))}`,
      paragraphs: [
        `You clocked in at ${siteName} on ${sayInstant(clockInAt)}. The record was still open ${LONGEST_SHIFT_HOURS} hours later, so it was closed and flagged for your manager to review.`,
        'Send the time that you really finished, and your manager can put the record right.',
      ],
      link: { label: 'Put it right', path: `/attendance/${id}/correct` },
    });
  },
});

/**
 * Ends each forgotten record at its 16th hour, however much later this runs: one person's, or everyone's.
 * The statement that closes a record also queues its mail, so there is one however many callers race.
 */
export const closeOverdue = prepare((db, { now, userId }: Slots<{ now: string; userId?: string }>) => {
  const overdue = db
    .updateTable('attendance')
    .set({ clockOutAt: DEADLINE, autoClosed: true })
    .where('clockOutAt', 'is', null)
    .where(DEADLINE, '<=', now)
    .returning('id');
  return db
    .with('closed', () => (userId ? overdue.where('userId', '=', userId) : overdue))
    .selectFrom('closed')
    .select(
      sql`graphile_worker.add_job(${sql.lit(tellOfAutoClose.name)}, json_build_object('id', id))`.as('job'),
    );
});

export const autoClose = defineJob({
  name: 'auto_close',
  every: '* * * * *',
  run: async ({ db, now }) => void (await closeOverdue(db, { now })),
});

export const attendanceJobs: Job[] = [autoClose, tellOfAutoClose];
