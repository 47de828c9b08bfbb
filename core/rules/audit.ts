/** What the audit log records, and how each is worded. */
export const AUDIT_FIELDS = {
  added: 'Added',
  displayName: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  roles: 'Roles',
  manager: 'Manager',
  actingManager: 'Acting manager',
  link: 'Work account link',
  bank: 'Bank account',
  employeeNo: 'Employee number',
  active: 'Status',
  lockout: 'Lockout',
  sites: 'Assigned sites',
  site: 'Site',
  limit: 'Limit',
  leaveType: 'Leave type',
  entitlement: 'Entitlement',
  holiday: 'Holiday',
  export: 'Export',
};
export type AuditField = keyof typeof AUDIT_FIELDS;
