import { sql } from 'kysely';
import { audit, type AuditedCall } from '../audit/log';
import { rowsToSave, type Planned } from '../audit/plan';
import type { StoredSite } from './plan';

/** Saves a whole plan or none of it, with its log entries. */
export async function saveSites(call: AuditedCall, plan: readonly Planned<StoredSite>[]): Promise<void> {
  const rows = rowsToSave(plan);
  await sql`
    insert into sites (id, name, lat, lng, radius_m, active, everyone)
    select * from json_to_recordset(${JSON.stringify(rows.map(({ after }) => after))})
      as site (id uuid, name text, lat float8, lng float8, "radiusM" integer, active boolean, everyone boolean)
    on conflict (id) do update
    set name = excluded.name, lat = excluded.lat, lng = excluded.lng, radius_m = excluded.radius_m,
      active = excluded.active, everyone = excluded.everyone`.execute(call.db);
  await audit(
    call,
    rows.flatMap(({ changes }) => changes),
  );
}
