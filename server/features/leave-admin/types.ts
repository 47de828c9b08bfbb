import type { LeaveType, LeaveTypeFields } from '@lanyard/core/api/leave-admin';
import { found, refuse, Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { audit } from '../audit/log';

export function listLeaveTypes(db: Database): Promise<LeaveType[]> {
  return db
    .selectFrom('leaveTypes')
    .selectAll()
    .orderBy('shownOnHome', 'desc')
    .orderBy(sql`lower(name)`)
    .execute();
}

export async function loadLeaveType(db: Database, id: string): Promise<LeaveType> {
  return found(await db.selectFrom('leaveTypes').selectAll().where('id', '=', id).executeTakeFirst());
}

/** Holds back other changes to the types, and no reading or requesting of leave. */
async function lockTypes(db: Database): Promise<void> {
  await sql`lock table leave_types in share row exclusive mode`.execute(db);
}

async function enforceNameIsFree(db: Database, name: string, ownId?: string): Promise<void> {
  const holder = await db
    .selectFrom('leaveTypes')
    .select(['id', 'name'])
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
  if (holder && holder.id !== ownId)
    throw new Refused(refuse('name_taken', `There is already a leave type named ${holder.name}`, 'name'));
}

function sayType({ name, paid }: LeaveTypeFields): string {
  return `${name}, ${paid ? 'paid' : 'unpaid'}`;
}

export async function addLeaveType(call: StaffCall, fields: LeaveTypeFields): Promise<LeaveType> {
  await lockTypes(call.db);
  await enforceNameIsFree(call.db, fields.name);
  await audit(call, [{ subject: fields.name, field: 'leaveType', was: null, became: sayType(fields) }]);
  return call.db.insertInto('leaveTypes').values(fields).returningAll().executeTakeFirstOrThrow();
}

export async function editLeaveType(
  call: StaffCall,
  id: string,
  edit: Partial<LeaveTypeFields>,
): Promise<LeaveType> {
  await lockTypes(call.db);
  const before = await loadLeaveType(call.db, id);
  const { name = before.name, paid = before.paid } = edit;
  if (name === before.name && paid === before.paid) return before;

  await enforceNameIsFree(call.db, name, id);
  await call.db.updateTable('leaveTypes').set({ name, paid }).where('id', '=', id).execute();
  await audit(call, [
    { subject: name, field: 'leaveType', was: sayType(before), became: sayType({ name, paid }) },
  ]);
  return { ...before, name, paid };
}
