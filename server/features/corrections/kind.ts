import { checkOverlap, checkSpan } from '@lanyard/core/rules/corrections';
import { enforce } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { StoredKind } from '../requests/kind';
import { correctionEvidence } from './evidence';
import { selectTaken } from './queries';

export const storedCorrection: StoredKind<'correction'> = {
  ownFields: (db, id) =>
    db
      .selectFrom('corrections')
      .select(['attendanceId', 'siteId', 'startAt', 'endAt', 'reason'])
      .select([
        sql<string>`(select name from sites where sites.id = site_id)`.as('siteName'),
        sql<string | null>`(
          select coalesce(original_clock_out_at, clock_out_at) from attendance where attendance.id = attendance_id
        )`.as('autoClosedAt'),
      ])
      .where('corrections.id', '=', id),

  evidence: correctionEvidence,

  async onApproved({ db, user, now }, correction) {
    const { id, userId, attendanceId, siteId, startAt, endAt } = correction;
    const taken = await selectTaken(db, { attendanceId, startAt, endAt, userId, id });
    enforce(checkSpan(correction, now) ?? checkOverlap(correction, taken));

    const result = { clockOutAt: endAt, correctionId: id, reviewedAt: now, reviewedBy: user.id };
    const write = attendanceId
      ? db
          .updateTable('attendance')
          .set((eb) => ({ ...result, originalClockOutAt: eb.ref('clockOutAt') }))
          .where('id', '=', attendanceId)
      : db.insertInto('attendance').values({ ...result, id: newId(), userId, siteId, clockInAt: startAt });
    await write.execute();
  },
};
