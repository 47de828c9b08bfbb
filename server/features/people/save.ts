import type { Person } from '@lanyard/core/api/people';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { endSessions } from '../../platform/sessions';
import { audit, type AuditedCall } from '../audit/log';
import { rowsToSave, type Planned } from '../audit/plan';
import { noticesOf, queueLetters } from './notices';

type Row = Planned<Person>;

/** Saves a whole plan or none of it, in a fixed number of statements, with its log entries and mail. */
export async function savePeople(call: AuditedCall, plan: readonly Row[]): Promise<void> {
  const rows = rowsToSave(plan);
  if (rows.length === 0) return;

  await writeUsers(call.db, rows);
  await writeAssignments(
    call.db,
    rows.filter(({ changes }) => changes.some(({ field }) => field === 'sites')),
  );
  await endSessions(call, idsOf(rows.filter(losesSessions)));
  await audit(
    call,
    rows.flatMap(({ changes }) => changes),
  );
  await queueLetters(
    call,
    rows.flatMap((row) => noticesOf(call, row)),
  );
}

function idsOf(rows: Row[]): string[] {
  return rows.map(({ after }) => after.id);
}

function isUnlinked({ before, after }: Row): boolean {
  return !!before?.linked && !after.linked;
}

function losesSessions(row: Row): boolean {
  const { before, after } = row;
  return !!before && (!after.active || after.phone !== before.phone || isUnlinked(row));
}

async function writeUsers(db: Database, rows: Row[]): Promise<void> {
  // In the order in which approvals lock people, so that neither can wait for the other.
  const known = idsOf(rows.filter(({ before }) => before));
  await sql`select from users where id = any (${known}) order by id for no key update`.execute(db);

  // One statement, so that a manager may be among the new and a number may pass from one person to another.
  const people = JSON.stringify(
    rows.map((row) => ({ ...row.after, isNew: !row.before, unlink: isUnlinked(row) })),
  );
  await sql`
    with given as (
      select * from json_to_recordset(${people}) as person (
        id uuid, email text, "displayName" text, phone text, roles text[], "managerId" uuid, "bankLast4" text,
        "employeeNo" text, active boolean, "createdAt" timestamptz, "isNew" boolean, unlink boolean
      )
    ), changed as (
      update users
      set email = given.email, display_name = "displayName", phone = given.phone, roles = given.roles,
        manager_id = "managerId", bank_last4 = "bankLast4", employee_no = "employeeNo", active = given.active,
        auth_subject = case when not unlink then auth_subject end
      from given where users.id = given.id
    )
    insert into users (id, email, display_name, phone, roles, manager_id, bank_last4, employee_no, active, created_at)
    select id, email, "displayName", phone, roles, "managerId", "bankLast4", "employeeNo", active, "createdAt"
    from given where "isNew"`.execute(db);
}

async function writeAssignments(db: Database, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  const userIds = rows.flatMap(({ after }) => after.siteIds.map(() => after.id));
  const siteIds = rows.flatMap(({ after }) => after.siteIds);
  await sql`delete from site_assignments where user_id = any (${idsOf(rows)})`.execute(db);
  await sql`insert into site_assignments (user_id, site_id)
    select * from unnest(${userIds}::uuid[], ${siteIds}::uuid[])`.execute(db);
}
