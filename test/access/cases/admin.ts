import { buildIdInput, defineCase, FORBIDDEN, OK, type AccessCase } from '../access-case';
import { HOLIDAY } from '../scenario';

const SITE_FIELDS = { name: 'South Yard', lat: 1.25, lng: 103.82, radiusM: 300 };
const HOLIDAY_FIELDS = { date: '2027-12-27', name: 'Year-end holiday' };
const SITES_FILE = { name: 'sites.csv', bytes: 'Name,Latitude,Longitude,Radius\nSouth Yard,1.25,103.82,300' };

const defineAdminCase = (buildInput?: AccessCase['buildInput']) =>
  defineCase({ admin: OK, others: FORBIDDEN }, buildInput);

function buildActingTermInput(manager, actingManager) {
  return {
    body: {
      managerId: manager.id,
      actingId: actingManager.id,
      startDate: '2027-03-01',
      endDate: '2027-03-05',
    },
  };
}

// `suspended` is a second active administrator, so `admin` may not extend their own access.
const defineSelfServiceCase = (title: string, buildInput: AccessCase['buildInput']) =>
  defineCase({ admin: '422 needs_other_admin', others: FORBIDDEN }, buildInput, title);

export const adminCases = {
  listAudit: defineAdminCase(),
  getChecklist: defineAdminCase(),
  listStrandedRequests: defineAdminCase(),
  getPolicy: defineAdminCase(),
  updatePolicy: defineAdminCase(() => ({ body: { claimMaxPerItem: '500.00' } })),

  listUsers: defineAdminCase(),
  createUser: defineAdminCase(({ siteId }) => ({
    body: { displayName: 'New Starter', email: 'new@example.com', roles: ['staff'], siteIds: [siteId] },
  })),
  getUser: defineAdminCase(({ users }) => buildIdInput(users.owner)),
  updateUser: [
    ...defineAdminCase(({ users, siteId }) =>
      buildIdInput(users.owner, { roles: ['admin'], siteIds: [siteId] }),
    ),
    ...defineSelfServiceCase('own roles', ({ users }) =>
      buildIdInput(users.admin, { roles: ['admin', 'finance'] }),
    ),
    ...defineSelfServiceCase('self as manager', ({ users }) =>
      buildIdInput(users.owner, { managerId: users.admin.id }),
    ),
  ],
  unlinkUser: defineAdminCase(({ users }) => buildIdInput(users.owner)),
  unlockUser: defineAdminCase(({ users }) => buildIdInput(users.owner)),
  getLooseEnds: defineAdminCase(({ users }) => buildIdInput(users.owner)),
  deactivateUser: defineAdminCase(({ users }) => buildIdInput(users.owner, { leadsTo: users.colleague.id })),
  listActingManagers: defineAdminCase(),
  nameActingManager: [
    ...defineAdminCase(({ users }) => buildActingTermInput(users.manager, users.colleague)),
    ...defineSelfServiceCase('self as acting manager', ({ users }) =>
      buildActingTermInput(users.manager, users.admin),
    ),
  ],
  endActingManager: defineAdminCase(({ records }) => buildIdInput(records.actingTerm)),

  listSites: defineAdminCase(),
  createSite: defineAdminCase(({ users }) => ({ body: { ...SITE_FIELDS, userIds: [users.owner.id] } })),
  getSite: defineAdminCase(({ siteId }) => buildIdInput({ id: siteId })),
  updateSite: defineAdminCase(({ siteId, users }) =>
    buildIdInput({ id: siteId }, { ...SITE_FIELDS, userIds: [users.owner.id] }),
  ),

  listLeaveTypes: defineAdminCase(),
  addLeaveType: defineAdminCase(() => ({ body: { name: 'Study', paid: true } })),
  editLeaveType: defineAdminCase(({ leaveTypeId }) =>
    buildIdInput({ id: leaveTypeId }, { name: 'Vacation' }),
  ),
  listEntitlements: defineAdminCase(({ leaveTypeId }) => ({ query: { leaveTypeId, year: 2027 } })),
  setEntitlements: defineAdminCase(({ leaveTypeId, users }) => ({
    body: { leaveTypeId, year: 2027, entitledDays: 20, userIds: [users.owner.id] },
  })),
  listAllHolidays: defineAdminCase(),
  addHoliday: defineAdminCase(() => ({ body: HOLIDAY_FIELDS })),
  removeHoliday: defineAdminCase(() => ({ params: { date: HOLIDAY } })),
  previewEntitlementCopy: defineAdminCase(() => ({ query: { year: 2027 } })),
  copyEntitlements: defineAdminCase(() => ({ body: { year: 2027 } })),
  previewCarryOver: defineAdminCase(({ leaveTypeId }) => ({
    query: { leaveTypeId, year: 2027, capDays: '5' },
  })),
  carryOverLeave: defineAdminCase(({ leaveTypeId }) => ({ body: { leaveTypeId, year: 2027, capDays: 5 } })),

  importFile: defineAdminCase(() => ({
    params: { kind: 'sites' },
    query: { commit: 'true' },
    file: SITES_FILE,
  })),
  importTickedHolidays: defineAdminCase(() => ({ body: { holidays: [HOLIDAY_FIELDS] } })),
  getImportTemplate: defineAdminCase(() => ({ params: { kind: 'entitlements' } })),
};
