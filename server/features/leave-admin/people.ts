import { id, text } from '@lanyard/core/api/fields';
import type { PersonBalance } from '@lanyard/core/api/leave-admin';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import { balancesOf } from '../leave/queries';
import { listLeaveTypes } from './types';

/** Locks these people, or every active one, in the order of their ids. Gives the ids of those it found. */
export async function lockPeople(db: Database, userIds?: readonly string[]): Promise<string[]> {
  const people = await db
    .selectFrom('users')
    .select('id')
    .where(userIds ? sql<boolean>`id = any (${userIds})` : sql<boolean>`active`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return people.map((person) => person.id);
}

interface Filter extends PageQuery {
  leaveTypeId?: string;
  year: number;
  q?: string;
  userId?: string;
}

const nameAndId = z.tuple([text(1000), id]);

export async function listBalances(db: Database, filter: Filter): Promise<Page<PersonBalance>> {
  const { year, q, userId, cursor, limit } = filter;
  const leaveTypeId = filter.leaveTypeId ?? (await listLeaveTypes(db))[0]?.id;
  let people = db.selectFrom('users').select(['id', 'displayName', 'email']).where('active', 'is', true);
  if (userId) people = people.where('id', '=', userId);
  if (q)
    people = people.where(
      sql<boolean>`strpos(lower(concat_ws(' ', display_name, email, employee_no)), lower(${q})) > 0`,
    );
  if (cursor) {
    const [afterName, afterId] = readCursor(cursor, nameAndId);
    people = people.where(sql<boolean>`(lower(display_name), id) > (lower(${afterName}), ${afterId})`);
  }
  people = people
    .orderBy(sql`lower(display_name)`)
    .orderBy('id')
    .limit(limit + 1);

  const { rows } = await sql<PersonBalance>`
    select display_name, email, balance.*
    from ${people} person,
      lateral (${balancesOf(sql`person.id`, sql.val(year))} where leave_types.id = ${leaveTypeId}) balance
    order by lower(display_name), person.id`.execute(db);
  return toPage(rows, filter, (row) => [row.displayName, row.userId]);
}
