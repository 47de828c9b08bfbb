import type { Caller } from './callers';

interface Visibility {
  /** Keys of `Scenario['records']`. */
  names: string[];
  /** Callers who read the whole request: its text, comments and photos. */
  readers: Caller[];
  /** Callers who see only the person, amount and status. */
  summaryReaders?: Caller[];
}

const MANAGERS: Caller[] = ['manager', 'actingManager'];

export const PENDING = [
  'pendingClaim',
  'pendingLeave',
  'pendingOvertime',
  'pendingMedical',
  'pendingCorrection',
];

/** Decided by `formerManager`, not confidential, and with nothing for finance to pay. */
export const DECIDED_WITHOUT_PAYMENT = [
  'rejectedClaim',
  'approvedLeave',
  'rejectedLeave',
  'approvedOvertime',
  'rejectedOvertime',
  'approvedCorrection',
  'rejectedCorrection',
];

export const WITHDRAWALS = ['pendingWithdrawal', 'heldWithdrawal', 'paidWithdrawal', 'rejectedWithdrawal'];

/** The table "Who sees what" of docs/security.md, applied to each request of the scenario. */
export const REQUEST_VISIBILITY: Visibility[] = [
  { names: PENDING, readers: ['owner', ...MANAGERS] },
  { names: ['draftClaim', 'withdrawnClaim'], readers: ['owner'] },
  { names: ['deletedClaim'], readers: [] },
  { names: ['cancelledLeave'], readers: ['owner', ...MANAGERS] },
  { names: DECIDED_WITHOUT_PAYMENT, readers: ['owner', ...MANAGERS, 'formerManager'] },
  { names: ['approvedClaim'], readers: ['owner', ...MANAGERS, 'formerManager', 'finance'] },
  {
    names: ['approvedMedical'],
    readers: ['owner', 'formerManager'],
    summaryReaders: [...MANAGERS, 'finance'],
  },
  { names: ['rejectedMedical'], readers: ['owner', 'formerManager'], summaryReaders: MANAGERS },
  {
    names: ['medicalApprovedByManager'],
    readers: ['owner', 'manager'],
    summaryReaders: ['actingManager', 'finance'],
  },
  { names: WITHDRAWALS, readers: ['owner', ...MANAGERS, 'finance'] },
  { names: ['claimOfManager'], readers: ['manager'] },
  {
    names: ['claimOfLeaver', 'claimOfFinance', 'medicalOfFinance', 'withdrawalOfFinance'],
    readers: ['finance'],
  },
];
