import { randomUUID } from 'node:crypto';
import type { Person, PersonFields } from '@lanyard/core/api/people';
import {
  checkAdminRemains,
  checkManager,
  checkOwnInterest,
  isActiveAdmin,
  withRoles,
} from '@lanyard/core/rules/people';
import { found, refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { AuditedCall } from '../audit/log';
import { patched, type Planned } from '../audit/plan';
import { changesTo, NEWCOMER, type SiteNames } from './changes';
import { BAD_PHONE, readPhone } from './phone';
import { selectPeople } from './queries';
import { takeAdminTurn } from './turn';

/** Fields that have passed `personFields`. */
export interface PersonPatch extends Partial<PersonFields> {
  /** Without it, the patch is for whoever has its e-mail address, or else adds a person. */
  id?: string;
  /** Instead of `managerId`. It may be the address of someone whom another patch adds. */
  managerEmail?: string;
  linked?: false;
}

interface Draft {
  patch: PersonPatch;
  before: Person | null;
  after: Person;
  hasBadPhone: boolean;
}

/** Everyone whom the patches touch or name, as they will be once all of them are saved. */
interface Outcome {
  byId: Map<string, Person>;
  /** The person with the first claim to each address and number. */
  byEmail: Map<string | null, Person>;
  byEmployeeNo: Map<string | null, Person>;
  siteNames: SiteNames;
  adminsLeft: number;
  /** The caller, while there is a second administrator. */
  watchedAdminId?: string;
}

/**
 * Works out what any number of patches would do, in a fixed number of queries. The plan has a row for each
 * patch, in order, and then one for each other person who gains the approver role. To save it, plan in the
 * same transaction.
 */
export async function planPeople(
  call: AuditedCall,
  patches: readonly PersonPatch[],
): Promise<Planned<Person>[]> {
  await takeAdminTurn(call);
  const stored = await loadInvolved(call, patches);
  const storedById = indexBy(stored, 'id');
  const storedByEmail = indexBy(stored, 'email');
  const drafts = patches.map((patch) => {
    const before = patch.id ? found(storedById.get(patch.id)) : storedByEmail.get(patch.email ?? '');
    return draft(call, patch, before ?? null);
  });

  const outcome = await foresee(call, stored, drafts);
  return [...drafts, ...linkManagers(call, drafts, outcome)].map((row) => ({
    before: row.before,
    after: row.after,
    changes: changesTo(row.before, row.after, outcome.siteNames),
    refusals: [...checkDetails(row, outcome), ...checkStanding(row, outcome)].filter((refusal) => !!refusal),
  }));
}

function loadInvolved(call: AuditedCall, patches: readonly PersonPatch[]): Promise<Person[]> {
  const all = (...fields: (keyof PersonPatch)[]): unknown[] => [
    ...new Set(fields.flatMap((field) => patches.map((patch) => patch[field])).filter(Boolean)),
  ];
  const involved = sql<string>`(
    select unnest(${all('id', 'managerId')}::uuid[])
    union select id from users where email = any (${all('email', 'managerEmail')})
    union select id from users where employee_no = any (${all('employeeNo')})
    union select id from users where active and 'admin' = any (roles)
  )`;
  return selectPeople(call).where('id', 'in', involved).execute();
}

/** Of two with the same value, the earlier is kept. */
function indexBy<Field extends keyof Person>(
  people: readonly Person[],
  field: Field,
): Map<Person[Field], Person> {
  const index = new Map<Person[Field], Person>();
  for (const person of people) if (!index.has(person[field])) index.set(person[field], person);
  return index;
}

function draft({ now }: AuditedCall, patch: PersonPatch, before: Person | null): Draft {
  const { displayName, email, managerId, bankLast4, employeeNo, linked } = patch;
  const phone = patch.phone && readPhone(patch.phone);
  const after = patched<Person>(before ?? { ...NEWCOMER, id: randomUUID(), createdAt: now }, {
    displayName,
    email,
    phone,
    managerId,
    bankLast4,
    employeeNo,
    linked,
    roles: patch.roles && withRoles(patch.roles, before?.hasTeam ? 'approver' : 'staff'),
    siteIds: patch.siteIds && [...new Set(patch.siteIds)].sort(),
    // An old staff list must not let a leaver back in, so that takes their id.
    active: patch.active && !patch.id ? undefined : patch.active,
  });
  return { patch, before, after, hasBadPhone: !!patch.phone && !phone };
}

async function foresee({ db, user }: AuditedCall, stored: Person[], drafts: Draft[]): Promise<Outcome> {
  const byId = indexBy([...drafts.map(({ after }) => after), ...stored], 'id');
  const people = [...byId.values()];
  const keepingTheirNumber = stored.filter(({ id, employeeNo }) => byId.get(id)?.employeeNo === employeeNo);
  const sites = await db.selectFrom('sites').select(['id', 'name']).execute();
  return {
    byId,
    byEmail: indexBy([...stored, ...people], 'email'),
    byEmployeeNo: indexBy([...keepingTheirNumber, ...people], 'employeeNo'),
    siteNames: new Map(sites.map(({ id, name }) => [id, name])),
    adminsLeft: people.filter(isActiveAdmin).length,
    watchedAdminId: stored.filter(isActiveAdmin).length > 1 ? user?.id : undefined,
  };
}

/** Points each draft at the manager that it names, who gains the approver role. Gives the drafts that adds. */
function linkManagers(call: AuditedCall, drafts: Draft[], { byId, byEmail }: Outcome): Draft[] {
  const named = new Set<Person>();
  for (const { patch, after } of drafts) {
    const managerId = patch.managerEmail ? byEmail.get(patch.managerEmail)?.id : patch.managerId;
    if (managerId === undefined) continue;
    const manager = byId.get(managerId ?? '');
    after.managerId = managerId;
    after.managerName = manager?.displayName ?? null;
    if (manager && !manager.roles.includes('approver')) named.add(manager);
  }
  for (const { after } of drafts) if (named.delete(after)) after.roles = withRoles(after.roles, 'approver');
  return [...named].map((manager) => {
    const promotion = draft(call, { roles: withRoles(manager.roles, 'approver') }, manager);
    byId.set(manager.id, promotion.after);
    return promotion;
  });
}

export function emailTaken({ displayName, email, active }: Person): Refusal {
  const holder = active ? displayName : `${displayName}, who is deactivated,`;
  return refuse('duplicate', `${holder} already has the address ${email}`, 'email');
}

type Finding = Refusal | null | false | undefined;

function checkDetails({ after, hasBadPhone }: Draft, outcome: Outcome): Finding[] {
  const { id, email, employeeNo } = after;
  const hasAddress = email ? outcome.byEmail.get(email) : undefined;
  const hasNumber = employeeNo ? outcome.byEmployeeNo.get(employeeNo) : undefined;
  return [
    !after.displayName && refuse('incomplete', 'A new person needs a name', 'displayName'),
    !email && refuse('incomplete', 'A new person needs a work e-mail address', 'email'),
    hasAddress && hasAddress.id !== id && emailTaken(hasAddress),
    outcome.byId.get(id) !== after && refuse('duplicate', `${email} is listed more than once`, 'email'),
    hasBadPhone && BAD_PHONE,
    hasNumber &&
      hasNumber.id !== id &&
      refuse('duplicate', `${hasNumber.displayName} already has the number ${employeeNo}`, 'employeeNo'),
    after.siteIds.some((siteId) => !outcome.siteNames.has(siteId)) &&
      refuse('unknown_site', 'Choose sites from the list', 'siteIds'),
  ];
}

function checkStanding({ patch: { managerEmail }, before, after }: Draft, outcome: Outcome): Finding[] {
  const field = managerEmail ? 'managerEmail' : 'managerId';
  const { managerId } = after;
  return [
    !!managerEmail &&
      !outcome.byEmail.has(managerEmail) &&
      refuse('unknown_person', `Nobody has the address ${managerEmail}. Add the manager too`, field),
    !!managerId && managerId !== before?.managerId && checkManager(after, outcome.byId.get(managerId), field),
    checkAdminRemains(before, after, outcome.adminsLeft),
    !!outcome.watchedAdminId && checkOwnInterest(outcome.watchedAdminId, before, after, field),
  ];
}
