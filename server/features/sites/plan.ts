import { randomUUID } from 'node:crypto';
import type { SiteFields } from '@lanyard/core/api/sites';
import { found, refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Sites } from '../../platform/database/tables';
import type { AuditedCall, Change } from '../audit/log';
import { patched, type Planned } from '../audit/plan';
import { takeAdminTurn } from '../people/turn';

export type StoredSite = Selectable<Sites>;

/** Fields that have passed `siteFields`. */
export interface SitePatch extends Partial<SiteFields> {
  /** Without it, the patch is for the site of its name in any letter case, or else adds a site. */
  id?: string;
}

const NEW_SITE = { name: '', lat: 0, lng: 0, radiusM: 0, active: true, everyone: false };
const NEEDED = [
  ['name', 'a name'],
  ['lat', 'a latitude'],
  ['lng', 'a longitude'],
  ['radiusM', 'a radius'],
] as const;

/** Works out what any number of patches would do, a row for each. To save it, plan in the same transaction. */
export async function planSites(
  call: AuditedCall,
  patches: readonly SitePatch[],
): Promise<Planned<StoredSite>[]> {
  await takeAdminTurn(call);
  const stored = await call.db.selectFrom('sites').selectAll().execute();
  const keys = await keysOf(
    call.db,
    [...stored, ...patches].map(({ name }) => name ?? ''),
  );
  const byId = new Map(stored.map((site) => [site.id, site]));
  const byName = new Map(stored.map((site) => [keys.get(site.name), site]));
  const listed = new Set<string | undefined>();

  return patches.map((patch) => {
    const namesake = byName.get(keys.get(patch.name ?? ''));
    const before = patch.id ? found(byId.get(patch.id)) : (namesake ?? null);
    const name = before && !patch.id ? before.name : patch.name;
    const after = patched<StoredSite>(before ?? { ...NEW_SITE, id: randomUUID() }, { ...patch, name });

    const refusals = NEEDED.filter(([field]) => !before && patch[field] === undefined).map(([field, thing]) =>
      refuse('incomplete', `A new site needs ${thing}`, field),
    );
    if (namesake && namesake !== before) refusals.push(nameTaken(namesake));
    if (after.name && (listed.has(keys.get(after.name)) || listed.has(after.id))) {
      refusals.push(refuse('duplicate', `${after.name} is listed more than once`, 'name'));
    }
    listed.add(keys.get(after.name)).add(after.id);
    return { before, after, changes: changesTo(before, after), refusals };
  });
}

export function nameTaken({ name }: StoredSite): Refusal {
  return refuse('duplicate', `There is already a site named ${name}`, 'name');
}

/** The database lowers some letters otherwise than JavaScript does, and its unique index has the last word. */
async function keysOf(db: Database, names: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ name: string; key: string }>`
    select name, lower(name) as key from unnest(${names}::text[]) as name`.execute(db);
  return new Map(rows.map(({ name, key }) => [name, key.toLowerCase()]));
}

function aspectsOf({ name, lat, lng, radiusM, active, everyone }: StoredSite): string[] {
  return [
    name,
    `At ${lat}, ${lng}`,
    `Radius ${radiusM} m`,
    active ? 'Active' : 'Closed',
    everyone ? 'For everyone' : 'For assigned people',
  ];
}

function changesTo(before: StoredSite | null, after: StoredSite): Change[] {
  const about = { subjectId: after.id, subject: after.name, field: 'site' } as const;
  if (!before) return [{ ...about, was: null, became: ['Added', ...aspectsOf(after).slice(1)].join(' · ') }];
  const old = aspectsOf(before);
  return aspectsOf(after)
    .map((became, index) => ({ ...about, was: old[index] ?? null, became }))
    .filter(({ was, became }) => was !== became);
}
