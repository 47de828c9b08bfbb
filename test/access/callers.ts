export const SIGNED_IN_CALLERS = [
  'owner',
  'colleague',
  'manager',
  'formerManager',
  'actingManager',
  'finance',
  'admin',
] as const;

/** `suspended` and `deactivated` hold every role, so only the state of the session or account refuses them. */
export const CALLERS = [...SIGNED_IN_CALLERS, 'anonymous', 'suspended', 'deactivated'] as const;
export type Caller = (typeof CALLERS)[number];
