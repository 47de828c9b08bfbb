import type { Day } from './calendar';
import { refuse, type Refusal } from './refusal';

export const ROLES = ['staff', 'approver', 'finance', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  staff: 'Staff',
  approver: 'Approver',
  finance: 'Finance',
  admin: 'Administrator',
};

export function hasRole(person: { roles: readonly Role[] }, ...anyOf: readonly Role[]): boolean {
  return anyOf.some((role) => person.roles.includes(role));
}

/** +6591234567 becomes •••• 4567. */
export function maskPhone(phone: string): string {
  return `•••• ${phone.slice(-4)}`;
}

/** Each once, in the usual order, and always with staff. */
export function withRoles(roles: readonly Role[], ...more: Role[]): Role[] {
  return ROLES.filter((role) => role === 'staff' || roles.includes(role) || more.includes(role));
}

/** Staff goes without saying beside any other role. */
export function sayRoles(roles: readonly Role[]): string {
  const further = withRoles(roles).slice(1);
  return further.map((role) => ROLE_NAMES[role]).join(', ') || ROLE_NAMES.staff;
}

interface Named {
  id: string;
  displayName: string;
  active?: boolean;
}

interface Employment {
  id: string;
  roles: readonly Role[];
  managerId: string | null;
  bankLast4: string | null;
  active: boolean;
}

export function isActiveAdmin(person: Pick<Employment, 'roles' | 'active'>): boolean {
  return person.active && hasRole(person, 'admin');
}

export function checkStillHere(person: Named | undefined, field: string): Refusal | null {
  if (!person) return refuse('unknown_person', 'Choose someone from the list', field);
  if (person.active !== false) return null;
  return refuse('deactivated', `${person.displayName} is deactivated. Choose someone else`, field);
}

/** Only a leaver may be put under a leaver, as a list of past staff has them. */
export function checkManager(person: Named, manager: Named | undefined, field: string): Refusal | null {
  if (manager?.id === person.id) return refuse('own_manager', 'Nobody can be their own manager', field);
  return manager && person.active === false ? null : checkStillHere(manager, field);
}

export function checkAdminRemains(
  before: Employment | null,
  after: Employment,
  adminsLeft: number,
): Refusal | null {
  if (adminsLeft > 0 || !before || !isActiveAdmin(before)) return null;
  return refuse(
    'last_admin',
    'The last active administrator cannot be removed. Make someone else an administrator first',
    after.active ? 'roles' : 'active',
  );
}

export function needsOtherAdmin(deed: string, field: string): Refusal {
  return refuse('needs_other_admin', `Another administrator has to ${deed}`, field);
}

/** What an administrator may not do for themselves while there is a second one to ask. */
export function checkOwnInterest(
  adminId: string,
  before: Employment | null,
  after: Employment,
  managerField: string,
): Refusal | null {
  const hasNewManager = after.managerId !== (before?.managerId ?? null);
  if (hasNewManager && after.managerId === adminId)
    return needsOtherAdmin('name you as a manager', managerField);
  if (before?.id !== adminId) return null;

  if (sayRoles(after.roles) !== sayRoles(before.roles))
    return needsOtherAdmin('change your own roles', 'roles');
  if (hasNewManager) return needsOtherAdmin('change your own manager', managerField);
  return after.bankLast4 === before.bankLast4
    ? null
    : needsOtherAdmin('change your own bank account', 'bankLast4');
}

export function checkActingTerm(
  term: { managerId: string; actingId: string; startDate: Day; endDate: Day },
  today: Day,
): Refusal | null {
  if (term.actingId === term.managerId) {
    return refuse('own_stand_in', 'Choose someone other than the manager', 'actingId');
  }
  if (term.endDate < term.startDate)
    return refuse('bad_range', 'The last day is before the first', 'endDate');
  return term.endDate < today ? refuse('in_the_past', 'The last day has already passed', 'endDate') : null;
}

/** What a person needs before they can use all of the app. */
export const NEEDS = ['phone', 'manager', 'site', 'bank', 'entitlement'] as const;
export type Need = (typeof NEEDS)[number];

export const NEED_WORDS: Record<Need, { thing: string; without: string }> = {
  phone: { thing: 'a phone number', without: 'They cannot sign in' },
  manager: { thing: 'a manager', without: 'Nobody can decide their requests' },
  site: { thing: 'a site', without: 'They cannot clock in' },
  bank: { thing: 'a bank account', without: 'They cannot withdraw from their wallet' },
  entitlement: { thing: 'a leave entitlement', without: 'They cannot request leave this year' },
};
