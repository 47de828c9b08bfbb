import type { Lead, LeadFields, Meeting } from '@lanyard/core/api/leads';
import { likenessKeys, searchTextOf } from '@lanyard/core/rules/leads';
import { found } from '@lanyard/core/rules/refusal';
import type { Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { prepare, type Slots } from '../../platform/database/prepare';
import type { Leads } from '../../platform/database/tables';
import { myLead } from './queries';

// Each write locks the owner first. Two leads that swap stages would otherwise each hold one of the
// running totals and wait for the other.

type LeadRow = Selectable<Leads>;

const insertLead = prepare((db, row: Slots<LeadRow>) => db.insertInto('leads').values(row));

const updateLead = prepare((db, { id, ownerId, ...row }: Slots<LeadRow>) =>
  db.updateTable('leads').set(row).where('id', '=', id).where('ownerId', '=', ownerId),
);

function toRow({ user, now }: StaffCall, id: string, fields: LeadFields): LeadRow {
  const keys = { ...likenessKeys(fields), searchText: searchTextOf(fields) };
  return { ...fields, ...keys, id, ownerId: user.id, updatedAt: now };
}

export async function createLead(call: StaffCall, fields: LeadFields): Promise<Lead> {
  const id = newId();
  await lockPerson(call.db, call.user.id);
  await insertLead(call.db, toRow(call, id, fields));
  return myLead(call, id);
}

export async function editLead(call: StaffCall, id: string, changes: Partial<LeadFields>): Promise<Lead> {
  await lockPerson(call.db, call.user.id);
  const { nextMeeting: _, ...before } = await myLead(call, id);
  await updateLead(call.db, toRow(call, id, { ...before, ...changes }));
  return myLead(call, id);
}

/** Gives the meetings that had a calendar event, for the phone to remove. */
export async function deleteLead({ db, user }: StaffCall, id: string): Promise<Meeting[]> {
  await lockPerson(db, user.id);
  const inCalendar = await db
    .selectFrom('meetings')
    .selectAll()
    .where('leadId', '=', id)
    .where('deviceEventId', 'is not', null)
    .execute();
  const mine = db.deleteFrom('leads').where('id', '=', id).where('ownerId', '=', user.id);
  found(await mine.returning('id').executeTakeFirst());
  return inCalendar;
}
