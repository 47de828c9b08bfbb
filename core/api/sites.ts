import { z } from 'zod';
import { RADIUS_M } from '../rules/geofence';
import { site } from './attendance';
import { boundedList, byId, flag, id, latitude, line, longitude } from './fields';
import { page } from './paging';
import { namedPerson, searchQuery } from './people';
import { ADMIN, defineRoutes } from './route';

const companySite = site.extend({
  everyone: z.boolean(),
  /** How many active people are assigned by name. */
  assigned: z.int(),
});
export type CompanySite = z.output<typeof companySite>;

const siteWithPeople = companySite.extend({ people: z.array(namedPerson) });
export type SiteWithPeople = z.output<typeof siteWithPeople>;

const BAD_RADIUS = `The radius is a whole number of metres from ${RADIUS_M.least} to ${RADIUS_M.most}`;

export const siteFields = z.object({
  name: line(120, 'Enter a name'),
  lat: latitude,
  lng: longitude,
  radiusM: z.int(BAD_RADIUS).min(RADIUS_M.least, BAD_RADIUS).max(RADIUS_M.most, BAD_RADIUS),
  active: flag.optional(),
  everyone: flag.optional(),
});
export type SiteFields = z.output<typeof siteFields>;

const siteAndPeople = siteFields.extend({
  userIds: boundedList(id, 'Choose people from the list').optional(),
});

export const siteRoutes = defineRoutes({
  listSites: {
    method: 'GET',
    path: '/admin/sites',
    summary: 'Every site, by name',
    access: ADMIN,
    query: searchQuery,
    answer: page(companySite),
  },
  createSite: {
    method: 'POST',
    path: '/admin/sites',
    summary: 'Add a site',
    access: ADMIN,
    body: siteAndPeople,
    answer: siteWithPeople,
  },
  getSite: {
    method: 'GET',
    path: '/admin/sites/:id',
    summary: 'One site, with the active people assigned to it',
    access: ADMIN,
    params: byId,
    answer: siteWithPeople,
  },
  updateSite: {
    method: 'PATCH',
    path: '/admin/sites/:id',
    summary: 'Change the fields that are sent. `userIds` replaces the active people assigned',
    access: ADMIN,
    params: byId,
    body: siteAndPeople.partial(),
    answer: siteWithPeople,
  },
});
