import type { Page } from '@lanyard/core/api/paging';
import type { PeopleQuery, Person, PersonWithSites } from '@lanyard/core/api/people';
import { yearOf, type Day } from '@lanyard/core/rules/calendar';
import type { Need } from '@lanyard/core/rules/people';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { toPage } from '../../platform/database/paging';
import type { DB } from '../../platform/database/tables';
import { USER_COLUMNS } from '../../platform/sessions';
import type { AuditedCall } from '../audit/log';
import { afterName, mentions } from './search';

/** For a user named `report`. A leaver's pending request still waits for their manager. */
export const NEEDS_A_MANAGER = sql<boolean>`(
  report.active or exists (select from requests where user_id = report.id and status = 'pending')
)`;

export function selectPeople({ db, now, today }: AuditedCall): SelectQueryBuilder<DB, 'users', Person> {
  return db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'users.active'])
    .select([
      sql<string[]>`array(select site_id from site_assignments where user_id = users.id order by 1)`.as(
        'siteIds',
      ),
      sql<string | null>`(select display_name from users boss where boss.id = users.manager_id)`.as(
        'managerName',
      ),
      sql<boolean>`auth_subject is not null`.as('linked'),
      sql<string | null>`case when locked_until > ${now} then locked_until end`.as('lockedUntil'),
      sql<boolean>`exists (select from users report where report.manager_id = users.id and ${NEEDS_A_MANAGER})
        or exists (select from acting_managers where acting_id = users.id and end_date >= ${today})`.as(
        'hasTeam',
      ),
    ]);
}

export function findPerson(call: AuditedCall, id: string): Promise<Person | undefined> {
  return selectPeople(call).where('id', '=', id).executeTakeFirst();
}

export async function loadPerson(call: AuditedCall, id: string): Promise<Person> {
  return found(await findPerson(call, id));
}

export async function loadPersonWithSites(call: AuditedCall, id: string): Promise<PersonWithSites> {
  const sites = call.db
    .selectFrom('siteAssignments')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['id', 'name'])
    .where('userId', '=', id)
    .orderBy('name');
  return { ...(await loadPerson(call, id)), sites: await sites.execute() };
}

/** True for a row of `users` that lacks the thing. The checklist counts these, and the list shows them. */
export function lacks(need: Need, today: Day): RawBuilder<boolean> {
  return {
    phone: sql<boolean>`phone is null`,
    bank: sql<boolean>`bank_last4 is null`,
    manager: sql<boolean>`not exists (select from users boss where boss.id = users.manager_id and boss.active)`,
    site: sql<boolean>`not exists (select from sites where sites.active and everyone) and not exists (
      select from site_assignments join sites on sites.id = site_id where user_id = users.id and sites.active
    )`,
    entitlement: sql<boolean>`not exists (
      select from entitlements where user_id = users.id and year = ${yearOf(today)} and not only_carried
    )`,
  }[need];
}

export async function listPeople(call: AuditedCall, query: PeopleQuery): Promise<Page<Person>> {
  const { q, status, without, cursor, limit } = query;
  let people = selectPeople(call)
    .orderBy(sql`lower(display_name), id`)
    .limit(limit + 1);
  if (cursor) people = people.where(afterName(cursor, sql`display_name`));
  if (status) people = people.where('active', '=', status === 'active');
  if (without) people = people.where(lacks(without, call.today));
  if (q) people = people.where(mentions(q, sql`display_name, email, phone, employee_no`));
  return toPage(await people.execute(), query, ({ displayName, id }) => [displayName, id]);
}
