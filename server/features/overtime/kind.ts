import { sql } from 'kysely';
import type { StoredKind } from '../requests/kind';
import { overtimeEvidence } from './evidence';

const END_TIME = sql`start_time + minutes * interval '1 minute'`;

export const storedOvertime: StoredKind<'overtime'> = {
  ownFields: (db, id) =>
    db
      .selectFrom('overtimeRequests')
      .select([
        'siteId',
        sql<string | null>`(select name from sites where sites.id = site_id)`.as('siteName'),
        'date',
        'minutes',
        'reason',
      ])
      .select([
        sql<string>`to_char(start_time, 'HH24:MI')`.as('startTime'),
        sql<string>`to_char(${END_TIME}, 'HH24:MI')`.as('endTime'),
        sql<boolean>`${END_TIME} < start_time`.as('endsNextDay'),
        sql<number>`round(minutes / 60.0, 2)::float8`.as('hours'),
      ])
      .where('overtimeRequests.id', '=', id),
  evidence: overtimeEvidence,
};
