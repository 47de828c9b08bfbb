import { found } from '@lanyard/core/rules/refusal';
import { tellOfAutoClose } from '@lanyard/server/features/attendance/jobs';
import { digestFor } from '@lanyard/server/features/requests/digest';
import { sendLetter } from '@lanyard/server/platform/mail/letters';
import type { Stage } from './stage';

/** Queues one mail of each reminder type, so that the dev inbox has both at any time of the week. */
export async function queueReminders({ as, call, people: { staff, manager } }: Stage): Promise<void> {
  const digest = found(await digestFor({ ...call, user: manager }));
  await sendLetter.queue(call.db, { to: manager.email, ...digest });

  const { items } = await as(staff, 0)('listAttendance', {});
  const { id } = found(items.find(({ autoClosed }) => autoClosed));
  await tellOfAutoClose.queue(call.db, { id });
}
