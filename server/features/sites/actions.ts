import type { SiteWithPeople } from '@lanyard/core/api/sites';
import { found, refuse, Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { planPeople } from '../people/plan';
import { selectPeople } from '../people/queries';
import { savePeople } from '../people/save';
import { nameTaken, planSites, type SitePatch } from './plan';
import { loadSite } from './queries';
import { saveSites } from './save';

/** Changes the site that has the id, or without one adds a site. */
export async function putSite(
  call: StaffCall,
  { userIds, ...patch }: SitePatch & { userIds?: string[] },
): Promise<SiteWithPeople> {
  const plan = await planSites(call, [patch]);
  const { before, after } = found(plan[0]);
  if (before && !patch.id) throw new Refused(nameTaken(before));

  await saveSites(call, plan);
  if (userIds) await assign(call, after.id, new Set(userIds));
  return loadSite(call.db, after.id);
}

/** An assignment belongs to the person, so it is planned and logged as a change to them. */
async function assign(call: StaffCall, siteId: string, wanted: Set<string>): Promise<void> {
  const people = await selectPeople(call)
    .where(
      sql<boolean>`id = any (${[...wanted]})
        or (active and id in (select user_id from site_assignments where site_id = ${siteId}))`,
    )
    .execute();
  if (people.filter(({ id }) => wanted.has(id)).length < wanted.size) {
    throw new Refused(refuse('unknown_person', 'Choose people from the list', 'userIds'));
  }
  const patches = people.map(({ id, siteIds }) => ({
    id,
    siteIds: wanted.has(id) ? [...siteIds, siteId] : siteIds.filter((other) => other !== siteId),
  }));
  await savePeople(call, await planPeople(call, patches));
}
