import type { Standing } from '@lanyard/core/rules/approval';
import { hasRole } from '@lanyard/core/rules/people';
import type { StaffCall } from '../../platform/call';

export interface Involved {
  userId: string;
  managerId: string | null;
  decidedBy: string | null;
}

export function standingOf({ user }: StaffCall, { userId, managerId, decidedBy }: Involved): Standing {
  return {
    isOwner: userId === user.id,
    isManager: managerId === user.id,
    isDecider: decidedBy === user.id,
    isFinance: hasRole(user, 'finance'),
  };
}
