import { shiftDay, yearOf } from '@lanyard/core/rules/calendar';
import type { Requests } from '@lanyard/server/platform/database/tables';
import type { Selectable } from 'kysely';
import type { Person } from '../../server/company';
import { about, ON_SITE } from '../../server/steps';

/** The stored requests and open payment runs of a scenario before a batch starts, newest first. */
export interface Snapshot {
  requests: Selectable<Requests>[];
  openRuns: { id: string; version: number }[];
}

export interface OperationContext extends Snapshot {
  staff: Person & { photoId: string; autoClosedId: string };
  manager: Person;
  finance: Person;
  admin: Person;
  staffIds: string[];
  siteId: string;
  leaveTypeId: string;
  today: string;
  /** A generated integer from 0 to 9 that selects amounts, dates and the order of lists. */
  variant: number;
}

export const AUTO_CLOSED_DAYS_AGO = 3;

/** Leave is requested around the end of the returned year, so it is in the future and is charged to two years. */
export function getClosingYear(today: string) {
  return yearOf(today) + 1;
}

const isDraft = ({ status }) => status === 'draft';
const isRejectable = ({ status, paymentRunId }) => status === 'pending' && !paymentRunId;
const isApprovable = ({ status, targetType }) => status === 'pending' && targetType !== 'withdrawal';

function isWithdrawable({ status, targetType }) {
  if (status === 'approved') return targetType === 'leave';
  return status === 'pending' && ['claim', 'leave', 'correction'].includes(targetType);
}

function isPayable({ status, targetType, paidAt, paymentRunId }) {
  if (paidAt || paymentRunId) return false;
  return (
    (targetType === 'withdrawal' && status === 'pending') ||
    (targetType === 'medical' && status === 'approved')
  );
}

/** Returns the first two `items`, reversed for an odd `variant`, so operations collide and lock in both orders. */
function pickTargets<Item>(items: Item[], variant: number) {
  const targets = items.slice(0, 2);
  return variant % 2 === 0 ? targets : targets.reverse();
}

function buildClaimBody({ staff, today, variant }: OperationContext) {
  return { category: 'meals', amount: `${20 + variant}.35`, expenseDate: today, photoIds: [staff.photoId] };
}

/**
 * Builds the caller and input of each route, or returns undefined if the snapshot holds no valid target. Every
 * target is valid when its batch starts, so a decision gets a 409 only by losing a race within the batch.
 */
export const OPERATION_BUILDERS = {
  createClaim: (context) => ({ caller: context.staff, body: buildClaimBody(context) }),

  editClaim(context) {
    const draft = context.requests.find((request) => isDraft(request) && request.userId === context.staff.id);
    return draft && { caller: context.staff, params: { id: draft.id }, body: buildClaimBody(context) };
  },

  submitClaim({ staff, requests }) {
    const draft = requests.find((request) => isDraft(request) && request.userId === staff.id);
    return draft && { caller: staff, params: { id: draft.id }, body: ON_SITE };
  },

  requestWithdrawal: ({ staff, variant }) => ({
    caller: staff,
    body: { amount: `${10 + 8 * variant ** 2}.05` },
  }),

  requestMedical: ({ staff, variant }) => ({
    caller: staff,
    body: { amount: `${10 + 16 * variant ** 2}.05`, relation: 'self', photoIds: [staff.photoId] },
  }),

  requestLeave({ staff, leaveTypeId, today, variant }) {
    const startDate = shiftDay(`${getClosingYear(today)}-12-20`, 2 * variant);
    const halfDay = variant % 4 === 0;
    return {
      caller: staff,
      body: { leaveTypeId, startDate, endDate: shiftDay(startDate, halfDay ? 0 : 2), halfDay },
    };
  },

  requestOvertime: ({ staff, today, variant }) => ({
    caller: staff,
    body: { date: shiftDay(today, -variant), startTime: '18:00', endTime: '20:00' },
  }),

  proposeMissedDay: ({ staff, siteId, today, variant }) => ({
    caller: staff,
    body: {
      siteId,
      date: shiftDay(today, -2 - variant),
      startTime: '01:00',
      endTime: '09:00',
      reason: 'No phone',
    },
  }),

  // Ends at 02:00 on the day after the auto-closed record, which overlaps the missed day of variant 0.
  proposeRealEnd: ({ staff, today }) => ({
    caller: staff,
    params: { id: staff.autoClosedId },
    body: { date: shiftDay(today, 1 - AUTO_CLOSED_DAYS_AGO), endTime: '02:00', reason: 'Battery ran out' },
  }),

  // Withdraws a claim, or cancels leave or a correction.
  takeBackRequest({ staff, requests }) {
    const request = requests.find((request) => isWithdrawable(request) && request.userId === staff.id);
    return request && { caller: staff, params: about(request).params };
  },

  approveRequest({ manager, requests, variant }) {
    const [request] = pickTargets(requests.filter(isApprovable), variant);
    return request && { caller: manager, ...about(request) };
  },

  approveSeveral({ manager, requests, variant }) {
    const targets = pickTargets(requests.filter(isApprovable), variant);
    const body = {
      requests: targets.map(({ id, targetType, version }) => ({ targetId: id, targetType, version })),
    };
    return targets.length > 0 ? { caller: manager, body } : undefined;
  },

  rejectRequest({ manager, finance, requests, variant }) {
    const [request] = pickTargets(requests.filter(isRejectable), variant);
    const caller = request?.targetType === 'withdrawal' ? finance : manager;
    return request && { caller, ...about(request, 'Not agreed') };
  },

  payRequest({ finance, requests, variant }) {
    const [request] = pickTargets(requests.filter(isPayable), variant);
    return request && { caller: finance, ...about(request) };
  },

  startPaymentRun({ finance, requests, variant }) {
    const requestIds = pickTargets(requests.filter(isPayable), variant).map(({ id }) => id);
    return requestIds.length > 0 ? { caller: finance, body: { requestIds } } : undefined;
  },

  takeOutOfPaymentRun({ finance, requests, variant }) {
    const [request] = pickTargets(
      requests.filter(({ paymentRunId }) => paymentRunId),
      variant,
    );
    return (
      request && { caller: finance, params: { id: request.paymentRunId }, body: { requestIds: [request.id] } }
    );
  },

  payPaymentRun({ finance, openRuns, variant }) {
    const [run] = pickTargets(openRuns, variant);
    return run && { caller: finance, params: { id: run.id }, body: { version: run.version } };
  },

  setEntitlements: ({ admin, staffIds, leaveTypeId, today, variant }) => ({
    caller: admin,
    body: {
      leaveTypeId,
      year: getClosingYear(today),
      entitledDays: variant,
      userIds: pickTargets(staffIds, variant),
    },
  }),

  carryOverLeave: ({ admin, leaveTypeId, today, variant }) => ({
    caller: admin,
    body: { leaveTypeId, year: getClosingYear(today), capDays: variant / 2 },
  }),

  clockIn: ({ staff, siteId }) => ({ caller: staff, body: { ...ON_SITE, siteId } }),

  clockOut: ({ staff }) => ({ caller: staff, body: ON_SITE }),
} satisfies Record<string, (context: OperationContext) => { caller: Person; params?; body? } | undefined>;

export type OperationName = keyof typeof OPERATION_BUILDERS;
