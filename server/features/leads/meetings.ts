import type { Meeting, MeetingFields, UpcomingMeeting } from '@lanyard/core/api/leads';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import { LONGEST_MEETING_MIN } from '@lanyard/core/rules/leads';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type RawBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';

export interface Owned {
  id: string;
  ownerId: string;
}

/** The first bound is the one that an index can use, so past meetings are never read. */
export function notEndedBy(now: RawBuilder<string>): RawBuilder<boolean> {
  return sql`start_at > ${now}::timestamptz - make_interval(mins => ${sql.lit(LONGEST_MEETING_MIN)})
    and start_at + make_interval(mins => duration_min) > ${now}`;
}

/** The owner's earliest meeting that has not ended at `now`, with any lead. */
export function buildNextMeetingQuery(
  ownerId: RawBuilder<string>,
  now: RawBuilder<string>,
): RawBuilder<UpcomingMeeting> {
  return sql`(
    select *, (select company from leads where leads.id = lead_id)
    from meetings
    where owner_id = ${ownerId} and ${notEndedBy(now)}
    order by start_at, id limit 1
  )`;
}

const selectLeadId = prepare((db, { id, ownerId }: Slots<Owned>) =>
  db.selectFrom('leads').select('id').where('id', '=', id).where('ownerId', '=', ownerId),
);

const selectOfLead = prepare(
  (db, { leadId, beforeAt, beforeId, rows }: Slots<NewestFirst & { leadId: string }>) =>
    db
      .selectFrom('meetings')
      .selectAll()
      .where('leadId', '=', leadId)
      .where(sql<boolean>`(start_at, id) < (${beforeAt}, ${beforeId})`)
      .orderBy('startAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rows),
);

export async function meetingsOf(
  { db, user }: StaffCall,
  leadId: string,
  page: PageQuery,
): Promise<Page<Meeting>> {
  const bounds = newestFirst(page);
  const [[lead], meetings] = await Promise.all([
    selectLeadId(db, { id: leadId, ownerId: user.id }),
    selectOfLead(db, { leadId, ...bounds }),
  ]);
  found(lead);
  return toPage(meetings, page, ({ startAt, id }) => [startAt, id]);
}

const selectOne = prepare((db, { id, ownerId }: Slots<Owned>) =>
  db.selectFrom('meetings').selectAll().where('id', '=', id).where('ownerId', '=', ownerId),
);

export async function myMeeting({ db, user }: StaffCall, id: string): Promise<Meeting> {
  const [meeting] = await selectOne(db, { id, ownerId: user.id });
  return found(meeting);
}

/** The lock has a lead that is being deleted read as missing, where the foreign key would fail. */
const insertMeeting = prepare(
  (_, meeting: Slots<Meeting>) => sql<Meeting>`
    insert into meetings (id, lead_id, owner_id, title, start_at, duration_min, location, device_event_id)
    select ${meeting.id}, id, owner_id, ${meeting.title}, ${meeting.startAt}, ${meeting.durationMin},
      ${meeting.location}, ${meeting.deviceEventId}
    from leads where id = ${meeting.leadId} and owner_id = ${meeting.ownerId}
    for key share
    returning *`,
);

export async function scheduleMeeting(
  { db, user }: StaffCall,
  leadId: string,
  fields: MeetingFields,
): Promise<Meeting> {
  const [meeting] = await insertMeeting(db, { ...fields, id: newId(), leadId, ownerId: user.id });
  return found(meeting);
}

export async function editMeeting(
  call: StaffCall,
  id: string,
  changes: Partial<MeetingFields>,
): Promise<Meeting> {
  if (Object.keys(changes).length === 0) return myMeeting(call, id);
  const mine = call.db.updateTable('meetings').where('id', '=', id).where('ownerId', '=', call.user.id);
  return found(await mine.set(changes).returningAll().executeTakeFirst());
}

export async function deleteMeeting({ db, user }: StaffCall, id: string): Promise<void> {
  const mine = db.deleteFrom('meetings').where('id', '=', id).where('ownerId', '=', user.id);
  found(await mine.returning('id').executeTakeFirst());
}
