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
  leads: 'Leads handed over',
  site: 'Site',
  limit: 'Limit',
  note: 'Text',
  leaveType: 'Leave type',
  entitlement: 'Entitlement',
  holiday: 'Holiday',
  export: 'Export',
};
export type AuditField = keyof typeof AUDIT_FIELDS;

/** How the log is narrowed on screen. */
export const AUDIT_TOPICS = {
  access: { name: 'Access', fields: ['roles', 'email', 'phone', 'link', 'active', 'lockout'] },
  managers: { name: 'Managers', fields: ['manager', 'actingManager'] },
  money: { name: 'Money', fields: ['bank', 'limit'] },
  sites: { name: 'Sites', fields: ['site', 'sites'] },
  leave: { name: 'Leave', fields: ['leaveType', 'entitlement', 'holiday'] },
  exports: { name: 'Exports', fields: ['export'] },
} satisfies Record<string, { name: string; fields: AuditField[] }>;
export type AuditTopic = keyof typeof AUDIT_TOPICS;

export function topicOf(field: AuditField): AuditTopic | undefined {
  const topics = Object.keys(AUDIT_TOPICS) as AuditTopic[];
  return topics.find((topic) => AUDIT_TOPICS[topic].fields.some((its) => its === field));
}

/** A first value stands alone. */
export function sayChange({ was, became }: { was: string | null; became: string | null }): string {
  return was === null ? (became ?? '') : `${was} → ${became ?? 'none'}`;
}
