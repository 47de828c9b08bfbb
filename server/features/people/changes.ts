import type { Person } from '@lanyard/core/api/people';
import type { AuditField } from '@lanyard/core/rules/audit';
import { sayRoles } from '@lanyard/core/rules/people';
import { sayBank } from '@lanyard/core/rules/wording';
import type { Change } from '../audit/log';

/** What a new person has before their patch. */
export const NEWCOMER: Omit<Person, 'id' | 'createdAt'> = {
  displayName: '',
  email: '',
  phone: null,
  roles: ['staff'],
  managerId: null,
  managerName: null,
  bankLast4: null,
  employeeNo: null,
  siteIds: [],
  active: true,
  linked: false,
  lockedUntil: null,
  hasTeam: false,
};

export type SiteNames = ReadonlyMap<string, string>;

interface Aspect {
  field: AuditField;
  say(person: typeof NEWCOMER, siteNames: SiteNames): string | null;
  /** What is compared, where two values can read alike. */
  identity?(person: typeof NEWCOMER): string | null;
}

const ASPECTS: Aspect[] = [
  { field: 'displayName', say: ({ displayName }) => displayName },
  { field: 'email', say: ({ email }) => email },
  { field: 'phone', say: ({ phone }) => phone },
  { field: 'roles', say: ({ roles }) => sayRoles(roles) },
  { field: 'manager', say: ({ managerName }) => managerName, identity: ({ managerId }) => managerId },
  { field: 'bank', say: ({ bankLast4 }) => bankLast4 && sayBank(bankLast4) },
  { field: 'employeeNo', say: ({ employeeNo }) => employeeNo },
  {
    field: 'sites',
    say: ({ siteIds }, names) =>
      siteIds
        .map((id) => names.get(id))
        .sort()
        .join(', ') || null,
    identity: ({ siteIds }) => siteIds.join(),
  },
  { field: 'active', say: ({ active }) => (active ? 'Active' : 'Deactivated') },
  { field: 'link', say: ({ linked }) => (linked ? 'Linked' : 'Not linked') },
];

export function changesTo(before: Person | null, after: Person, siteNames: SiteNames): Change[] {
  const { id: subjectId, displayName: subject, email } = after;
  const from = before ?? { ...NEWCOMER, displayName: subject, email };
  const changes: Change[] = before ? [] : [{ subjectId, subject, field: 'added', was: null, became: email }];
  for (const { field, say, identity } of ASPECTS) {
    const was = say(from, siteNames);
    const became = say(after, siteNames);
    const differs = identity ? identity(from) !== identity(after) : was !== became;
    if (differs) changes.push({ subjectId, subject, field, was, became });
  }
  return changes;
}
