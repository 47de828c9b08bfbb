import type { Site } from '@lanyard/core/api/attendance';
import type { User } from '@lanyard/core/api/home';
import type { Role } from '@lanyard/core/rules/people';
import { ago, type Call } from '@lanyard/server/platform/call';
import { USER_COLUMNS } from '@lanyard/server/platform/sessions';

const LOGINS = {
  staff: { name: 'Demo Staff', roles: [], reportsTo: 'manager' },
  manager: { name: 'Demo Manager', roles: ['approver'], reportsTo: 'admin' },
  finance: { name: 'Demo Finance', roles: ['finance'], reportsTo: 'admin' },
  payroll: { name: 'Demo Payroll', roles: ['finance'], reportsTo: 'admin' },
  admin: { name: 'Demo Administrator', roles: ['approver', 'admin'], reportsTo: 'manager' },
  electrician: { name: 'Demo Electrician', roles: [], reportsTo: 'manager' },
  surveyor: { name: 'Demo Surveyor', roles: [], reportsTo: 'manager' },
  welder: { name: 'Demo Welder', roles: [], reportsTo: 'manager' },
} satisfies Record<string, { name: string; roles: Role[]; reportsTo: string }>;

const SITES = {
  bridge: { name: 'Canal Bridge', lat: 1.3, lng: 103.8, radiusM: 200 },
  office: { name: 'Head Office', lat: 1.2966, lng: 103.8064, radiusM: 100 },
  depot: { name: 'West Depot', lat: 1.3329, lng: 103.7036, radiusM: 400 },
};

export interface Cast {
  people: Record<keyof typeof LOGINS, User>;
  sites: Record<keyof typeof SITES, Site>;
}

const YEAR_MS = 365 * 86_400_000;

export async function foundCompany(call: Call): Promise<Cast> {
  const { db } = call;
  const ids = Object.fromEntries(Object.keys(LOGINS).map((login) => [login, crypto.randomUUID()]));
  const users = Object.entries(LOGINS).map(([login, { name, roles, reportsTo }], index) => ({
    id: ids[login],
    managerId: ids[reportsTo],
    email: `${login}@example.com`,
    displayName: name,
    phone: `+1201555010${index}`,
    roles: ['staff' as const, ...roles],
    bankLast4: String(4021 + index * 613),
    employeeNo: `00${index + 1}`,
    createdAt: ago(call, YEAR_MS),
  }));
  const people = await db.insertInto('users').values(users).returning(USER_COLUMNS).execute();
  const sites = await db
    .insertInto('sites')
    .values(Object.values(SITES).map((site) => ({ ...site, everyone: true })))
    .returningAll()
    .execute();

  const supportNote = 'Write to support@example.com, or call extension 100 on weekdays.';
  await db
    .updateTable('policy')
    .set({ claimMaxPerItem: '1000', minWithdrawal: '20', medicalAnnualCap: '2000', supportNote })
    .execute();

  const byKey = (keyed: object, rows: object[]): object =>
    Object.fromEntries(Object.keys(keyed).map((key, index) => [key, rows[index]]));
  return { people: byKey(LOGINS, people), sites: byKey(SITES, sites) } as Cast;
}
