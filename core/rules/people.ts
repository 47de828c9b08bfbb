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
