import { z } from 'zod';
import { NEEDS, ROLES } from '../rules/people';
import {
  boundedList,
  byId,
  day,
  flag,
  id,
  instant,
  line,
  money,
  nothing,
  orBlank,
  requiredText,
  text,
} from './fields';
import { user } from './home';
import { page, pageQuery } from './paging';
import { ADMIN, defineRoutes } from './route';

export const namedPerson = z.object({ id, displayName: z.string() }, 'Choose a person');
export type NamedPerson = z.output<typeof namedPerson>;

/** A user as an administrator sees them. */
const person = user.extend({
  active: z.boolean(),
  siteIds: z.array(id),
  managerName: z.string().nullable(),
  /** A work account has signed in as this person. */
  linked: z.boolean(),
  /** Set while wrong codes keep them out. */
  lockedUntil: instant.nullable(),
  /** They are someone's manager or acting manager, and so keep the approver role. */
  hasTeam: z.boolean(),
});
export type Person = z.output<typeof person>;

const personWithSites = person.extend({ sites: z.array(z.object({ id, name: z.string() })) });
export type PersonWithSites = z.output<typeof personWithSites>;

const NO_EMAIL = 'Enter the work e-mail address, such as name@example.com';
const NO_ROLE = `A role is one of ${ROLES.join(', ')}`;

export const personFields = z.object({
  displayName: line(120, 'Enter a name'),
  email: z.string(NO_EMAIL).trim().toLowerCase().max(254, NO_EMAIL).pipe(z.email(NO_EMAIL)),
  /** As it is typed. The server reads it, since the numbering plans are too large to ship in the app. */
  phone: orBlank(requiredText(40, 'Enter a phone number')).optional(),
  roles: boundedList(z.enum(ROLES, NO_ROLE), NO_ROLE).optional(),
  managerId: id.nullish(),
  bankLast4: orBlank(z.string().regex(/^\d{4}$/, 'Enter the last 4 digits of the account')).optional(),
  employeeNo: orBlank(line(40, 'Enter an employee number')).optional(),
  siteIds: boundedList(id, 'Choose sites from the list').optional(),
  active: flag.optional(),
});
export type PersonFields = z.output<typeof personFields>;

export const searchQuery = pageQuery.extend({ q: text(100).optional() });

const peopleQuery = searchQuery.extend({
  status: z.enum(['active', 'deactivated'], 'Choose active or deactivated').optional(),
  without: z.enum(NEEDS, `Choose one of ${NEEDS.join(', ')}`).optional(),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

const looseEnds = z.object({
  reports: z.array(namedPerson),
  /** Their reports' pending requests. */
  toDecide: z.int(),
  ownWaiting: z.int(),
  walletAvailable: money,
  leads: z.int(),
});
export type LooseEnds = z.output<typeof looseEnds>;

const handOver = z.object({ reportsTo: id.nullish(), leadsTo: id.nullish() });
export type HandOver = z.output<typeof handOver>;

export const actingTerm = z.object({ managerId: id, actingId: id, startDate: day, endDate: day });
export type ActingTerm = z.output<typeof actingTerm>;

const actingManager = actingTerm.extend({ id, managerName: z.string(), actingName: z.string() });
export type ActingManager = z.output<typeof actingManager>;

export const peopleRoutes = defineRoutes({
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'People by name. `q` searches name, e-mail, phone and employee number',
    access: ADMIN,
    query: peopleQuery,
    answer: page(person),
  },
  createUser: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a person',
    access: ADMIN,
    body: personFields,
    answer: person,
  },
  getUser: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'One person, with the sites assigned to them by name',
    access: ADMIN,
    params: byId,
    answer: personWithSites,
  },
  updateUser: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change the fields that are sent. Someone with a team keeps the approver role',
    access: ADMIN,
    params: byId,
    body: personFields.partial(),
    answer: person,
  },
  unlinkUser: {
    method: 'POST',
    path: '/admin/users/:id/unlink',
    summary: 'Forget their work account, so that the next sign-in is matched by e-mail again',
    access: ADMIN,
    params: byId,
    answer: person,
  },
  unlockUser: {
    method: 'POST',
    path: '/admin/users/:id/unlock',
    summary: 'Lift a lockout and the cap on codes',
    access: ADMIN,
    params: byId,
    answer: person,
  },
  getLooseEnds: {
    method: 'GET',
    path: '/admin/users/:id/loose-ends',
    summary: 'What this person would leave behind',
    access: ADMIN,
    params: byId,
    answer: looseEnds,
  },
  deactivateUser: {
    method: 'POST',
    path: '/admin/users/:id/deactivate',
    summary: 'End their access, if it has not ended, and hand their reports and leads to others',
    access: ADMIN,
    params: byId,
    body: handOver,
    answer: person,
  },
  listActingManagers: {
    method: 'GET',
    path: '/admin/acting-managers',
    summary: 'Acting managers of today and of days to come',
    access: ADMIN,
    answer: page(actingManager),
  },
  nameActingManager: {
    method: 'POST',
    path: '/admin/acting-managers',
    summary: 'Let someone decide for a manager’s team from one date to another',
    access: ADMIN,
    body: actingTerm,
    answer: actingManager,
  },
  endActingManager: {
    method: 'DELETE',
    path: '/admin/acting-managers/:id',
    summary: 'Give the team back to its manager now',
    access: ADMIN,
    params: byId,
    answer: nothing,
  },
});
