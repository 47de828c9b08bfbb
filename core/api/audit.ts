import { z } from 'zod';
import { AUDIT_FIELDS, AUDIT_TOPICS, type AuditField, type AuditTopic } from '../rules/audit';
import { id, instant } from './fields';
import { page } from './paging';
import { searchQuery } from './people';
import { ADMIN, defineRoutes } from './route';

const auditEntry = z.object({
  id,
  at: instant,
  /** Null for a command that an operator ran. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  subjectId: id.nullable(),
  subject: z.string(),
  field: z.enum(Object.keys(AUDIT_FIELDS) as AuditField[]),
  was: z.string().nullable(),
  became: z.string().nullable(),
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditQuery = searchQuery.extend({
  topic: z.enum(Object.keys(AUDIT_TOPICS) as AuditTopic[], 'Choose a topic').optional(),
  subjectId: id.optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

export const auditRoutes = defineRoutes({
  listAudit: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'Who changed or exported what, newest first. `q` searches every word of an entry',
    access: ADMIN,
    query: auditQuery,
    answer: page(auditEntry),
  },
});
