import { about } from '../../server/steps';
import {
  CHANGED,
  defineCase,
  defineRecordCases,
  FORBIDDEN,
  NOT_APPLICABLE,
  NOT_FOUND,
  OK,
} from '../access-case';
import { DECIDED_WITHOUT_PAYMENT, PENDING } from '../visibility';

const DECIDERS = { managers: OK, formerManager: OK, finance: OK, others: FORBIDDEN };

/** Callers with a deciding role are told that the request is missing. The others lack the role. */
const HIDDEN = { managers: NOT_FOUND, formerManager: NOT_FOUND, finance: NOT_FOUND, others: FORBIDDEN };

const APPROVE_OR_REJECT = [
  [PENDING, { ...HIDDEN, managers: OK }],
  [['draftClaim', 'deletedClaim'], HIDDEN],
  [['withdrawnClaim', 'cancelledLeave'], { ...HIDDEN, managers: CHANGED }],
  [
    [...DECIDED_WITHOUT_PAYMENT, 'rejectedMedical'],
    { ...HIDDEN, managers: CHANGED, formerManager: FORBIDDEN },
  ],
  [['approvedClaim', 'approvedMedical'], { managers: CHANGED, others: FORBIDDEN }],
  [['heldWithdrawal', 'paidWithdrawal'], { ...HIDDEN, managers: FORBIDDEN, finance: CHANGED }],
  [['claimOfManager'], { ...HIDDEN, manager: FORBIDDEN }],
  [['withdrawalOfFinance'], { ...HIDDEN, finance: FORBIDDEN }],
];

const buildDecisionInput = (request) => about(request, 'Checked');

export function buildBatchInput({ targetType, id, version }) {
  return { body: { requests: [{ targetType, targetId: id, version }] } };
}

export const decisionCases = {
  listApprovals: defineCase(DECIDERS),
  listDecided: defineCase(DECIDERS),
  // The response lists a refused request as skipped. matrix.test.ts checks those against `approveRequest`.
  approveSeveral: defineCase(DECIDERS, ({ records }) => buildBatchInput(records.pendingClaim)),
  approveRequest: defineRecordCases(buildDecisionInput, [
    ...APPROVE_OR_REJECT,
    [['pendingWithdrawal'], { ...HIDDEN, managers: FORBIDDEN, finance: NOT_APPLICABLE }],
  ]),
  rejectRequest: defineRecordCases(buildDecisionInput, [
    ...APPROVE_OR_REJECT,
    [['pendingWithdrawal'], { ...HIDDEN, managers: FORBIDDEN, finance: OK }],
  ]),
  payRequest: defineRecordCases(buildDecisionInput, [
    [['pendingWithdrawal', 'approvedMedical'], { finance: OK, others: FORBIDDEN }],
    [['heldWithdrawal', 'paidWithdrawal', 'rejectedWithdrawal'], { finance: CHANGED, others: FORBIDDEN }],
    [['approvedClaim'], { finance: NOT_APPLICABLE, others: FORBIDDEN }],
    [[...PENDING, 'draftClaim', 'rejectedMedical'], { finance: NOT_FOUND, others: FORBIDDEN }],
    [['withdrawalOfFinance', 'medicalOfFinance'], { others: FORBIDDEN }],
  ]),
};
