import type { auditRoutes } from '@lanyard/core/api/audit';
import { AUDIT_FIELDS, AUDIT_TOPICS } from '@lanyard/core/rules/audit';
import { sql } from 'kysely';
import { newestFirst, toPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { mentions } from '../people/search';

const SEARCHED_COLUMNS = sql`subject, was, became, actor_name, ${JSON.stringify(AUDIT_FIELDS)}::jsonb ->> field`;

export const auditHandlers: Handlers<typeof auditRoutes> = {
  async listAudit({ db }, { query }) {
    const { beforeAt, beforeId, rows } = newestFirst(query);
    let entries = db
      .selectFrom('auditLog')
      .leftJoin('users as actor', 'actor.id', 'auditLog.actorId')
      .selectAll('auditLog')
      .select('actor.displayName as actorName')
      .where(sql<boolean>`(at, audit_log.id) < (${beforeAt}, ${beforeId})`)
      .orderBy('at', 'desc')
      .orderBy('auditLog.id', 'desc');
    if (query.subjectId) entries = entries.where('subjectId', '=', query.subjectId);
    if (query.topic) entries = entries.where('field', 'in', AUDIT_TOPICS[query.topic].fields);

    // `offset 0` applies the search after the sort, so that the scan stops when the page is full.
    let page = db
      .selectFrom(entries.offset(0).as('entry'))
      .selectAll()
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(rows);
    if (query.q) page = page.where(mentions(query.q, SEARCHED_COLUMNS));
    return toPage(await page.execute(), query, ({ at, id }) => [at, id]);
  },
};
