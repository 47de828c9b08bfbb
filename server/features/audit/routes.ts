import type { auditRoutes } from '@lanyard/core/api/audit';
import { AUDIT_FIELDS, AUDIT_TOPICS } from '@lanyard/core/rules/audit';
import { sql } from 'kysely';
import { newestFirst, toPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { mentions } from '../people/search';

const WORDS = sql`subject, was, became, actor.display_name, ${JSON.stringify(AUDIT_FIELDS)}::jsonb ->> field`;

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
      .orderBy('auditLog.id', 'desc')
      .limit(rows);
    if (query.subjectId) entries = entries.where('subjectId', '=', query.subjectId);
    if (query.topic) entries = entries.where('field', 'in', AUDIT_TOPICS[query.topic].fields);
    if (query.q) entries = entries.where(mentions(query.q, WORDS));
    return toPage(await entries.execute(), query, ({ at, id }) => [at, id]);
  },
};
