import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { CompanySite, SiteWithPeople } from '@lanyard/core/api/sites';
import { found } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { toPage } from '../../platform/database/paging';
import { afterName, mentions } from '../people/search';

const ASSIGNED = sql<number>`(
  select count(*) from site_assignments join users on users.id = user_id where site_id = sites.id and users.active
)`;

export async function listSites(db: Database, query: PageQuery & { q?: string }): Promise<Page<CompanySite>> {
  let sites = db.selectFrom('sites').selectAll().select(ASSIGNED.as('assigned'));
  if (query.cursor) sites = sites.where(afterName(query.cursor, sql`name`));
  if (query.q) sites = sites.where(mentions(query.q, sql`name`));
  const rows = await sites
    .orderBy(sql`lower(name), id`)
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, ({ name, id }) => [name, id]);
}

export async function loadSite(db: Database, id: string): Promise<SiteWithPeople> {
  const site = found(await db.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst());
  const people = await db
    .selectFrom('siteAssignments')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName'])
    .where('siteId', '=', id)
    .where('active', 'is', true)
    .orderBy('displayName')
    .execute();
  return { ...site, assigned: people.length, people };
}
