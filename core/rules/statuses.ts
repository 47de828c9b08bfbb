import { stateChanged, type Refusal } from './refusal';

export const STATUSES = ['draft', 'pending', 'approved', 'rejected', 'cancelled', 'paid'] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  draft: 'Draft',
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  paid: 'Paid',
};

export const ACTIONS = ['submit', 'approve', 'reject', 'withdraw', 'pay'] as const;
export type Action = (typeof ACTIONS)[number];

export const DECISIONS = ['approve', 'reject', 'pay'] as const;
export type Decision = (typeof DECISIONS)[number];

/** An undefined `filter` matches every status, and `approved` also matches a paid withdrawal. */
export function matchesStatusFilter(status: Status, filter: Status | undefined): boolean {
  return filter === undefined || status === filter || (status === 'paid' && filter === 'approved');
}

export function checkPending({ status }: { status: Status }): Refusal | null {
  if (status === 'pending') return null;
  return stateChanged(status === 'draft' ? 'This request is a draft' : `This request is already ${status}`);
}

export function checkDraft({ status }: { status: Status }): Refusal | null {
  return status === 'draft' ? null : stateChanged(`This is already ${status}, so it cannot be changed`);
}
