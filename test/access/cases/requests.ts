import { about, ON_SITE } from '../../server/steps';
import {
  ALL_STAFF,
  buildIdInput,
  CHANGED,
  defineCase,
  defineRecordCases,
  NOT_APPLICABLE,
  NOT_FOUND,
  OK,
  OWNER_ONLY,
  PHOTO_MISSING,
} from '../access-case';
import type { Caller } from '../callers';
import { IMAGE, TODAY } from '../scenario';
import { REQUEST_VISIBILITY } from '../visibility';

const CLAIM_FIELDS = { category: 'meals', amount: '12.50', expenseDate: TODAY, description: 'Lunch' };
const PHOTO_OWNER_ONLY = { owner: OK, others: PHOTO_MISSING };
const READ_ONLY = { owner: CHANGED, others: NOT_FOUND };
const DRAFT_WRITES = [
  [['draftClaim', 'withdrawnClaim'], OWNER_ONLY],
  [['pendingClaim', 'approvedClaim', 'rejectedClaim'], READ_ONLY],
  [['deletedClaim', 'pendingMedical'], { others: NOT_FOUND }],
];

const buildTargetInput = (request) => ({ params: about(request).params });

function allowOnly(callers: Caller[]) {
  return { ...Object.fromEntries(callers.map((caller) => [caller, OK])), others: NOT_FOUND };
}

/** The requests whose name passes `isIncluded`, each open to its `readers` only. */
function buildReaderTable(isIncluded: (name: string) => boolean) {
  return REQUEST_VISIBILITY.map(({ names, readers }) => [names.filter(isIncluded), allowOnly(readers)]);
}

export const requestCases = {
  listRequests: defineCase(ALL_STAFF),
  getRequest: defineRecordCases(
    buildTargetInput,
    REQUEST_VISIBILITY.map(({ names, readers, summaryReaders = [] }) => [
      names,
      allowOnly([...readers, ...summaryReaders]),
    ]),
  ),
  takeBackRequest: defineRecordCases(buildTargetInput, [
    [['pendingClaim', 'pendingLeave', 'approvedLeave', 'pendingCorrection'], OWNER_ONLY],
    [['approvedClaim', 'rejectedLeave', 'approvedCorrection'], READ_ONLY],
    [
      ['pendingOvertime', 'pendingMedical', 'pendingWithdrawal'],
      { owner: NOT_APPLICABLE, others: NOT_FOUND },
    ],
  ]),

  uploadPhoto: defineCase(ALL_STAFF, () => ({ file: { name: 'receipt.jpg', bytes: IMAGE } })),
  getPhoto: [
    ...defineRecordCases(buildIdInput, [[['unattachedPhoto'], OWNER_ONLY]]),
    ...defineRecordCases(
      ({ photoIds: [id] }) => buildIdInput({ id }),
      [
        ...buildReaderTable((name) => /claim|medical/i.test(name) && name !== 'deletedClaim'),
        [['deletedClaim'], OWNER_ONLY],
      ],
    ),
    ...defineCase(
      allowOnly(['owner', 'formerManager']),
      ({ records }) => ({ params: { id: records.approvedMedical.photoIds[0] }, query: { size: 'thumb' } }),
      'thumbnail of approvedMedical',
    ),
  ],

  listClaims: defineCase(ALL_STAFF),
  listClaimedOn: defineCase(ALL_STAFF, () => ({ params: { expenseDate: TODAY } })),
  createClaim: [
    ...defineCase(
      PHOTO_OWNER_ONLY,
      ({ records }) => ({ body: { ...CLAIM_FIELDS, photoIds: [records.unattachedPhoto.id] } }),
      'unattachedPhoto',
    ),
    ...defineCase(
      PHOTO_OWNER_ONLY,
      ({ records }) => ({ body: { photoIds: records.approvedClaim.photoIds } }),
      'photo of approvedClaim',
    ),
    ...defineCase(ALL_STAFF, () => ({ body: CLAIM_FIELDS }), 'no photo'),
    ...defineRecordCases(
      ({ id }) => ({ body: { ...CLAIM_FIELDS, id } }),
      [
        [['draftClaim'], OWNER_ONLY],
        [['pendingClaim', 'approvedClaim'], READ_ONLY],
        [['pendingMedical'], { others: NOT_FOUND }],
      ],
    ),
  ],
  getClaim: defineRecordCases(buildIdInput, [
    ...buildReaderTable((name) => /claim/i.test(name)),
    [['pendingMedical'], { others: NOT_FOUND }],
  ]),
  editClaim: [
    ...defineRecordCases(
      (claim) => buildIdInput(claim, { ...CLAIM_FIELDS, photoIds: claim.photoIds }),
      DRAFT_WRITES,
    ),
    ...defineCase(
      { owner: PHOTO_MISSING, others: NOT_FOUND },
      ({ records }) => buildIdInput(records.draftClaim, { photoIds: records.claimOfManager.photoIds }),
      'photo of claimOfManager',
    ),
  ],
  deleteClaim: defineRecordCases(buildIdInput, DRAFT_WRITES),
  submitClaim: defineRecordCases((claim) => buildIdInput(claim, ON_SITE), DRAFT_WRITES),
  withdrawClaim: defineRecordCases(buildIdInput, [
    [['pendingClaim'], OWNER_ONLY],
    [['draftClaim', 'approvedClaim'], READ_ONLY],
  ]),

  getWallet: defineCase(ALL_STAFF),
  listWalletEntries: defineCase(ALL_STAFF),
  // Only `owner` and `finance` have a balance.
  requestWithdrawal: defineCase({ owner: OK, finance: OK, others: '422 over_balance' }, () => ({
    body: { amount: '10.00' },
  })),

  listHolidays: defineCase(ALL_STAFF),
  listLeaveBalances: defineCase(ALL_STAFF),
  listLeaveRequests: defineCase(ALL_STAFF),
  requestLeave: defineCase(ALL_STAFF, ({ leaveTypeId }) => ({
    body: { leaveTypeId, startDate: '2027-03-01', endDate: '2027-03-02' },
  })),
  callOffLeave: defineRecordCases(buildIdInput, [
    [['pendingLeave', 'approvedLeave'], OWNER_ONLY],
    [['rejectedLeave', 'cancelledLeave'], READ_ONLY],
  ]),

  listOvertime: defineCase(ALL_STAFF),
  getOvertimeTotals: defineCase(ALL_STAFF),
  requestOvertime: defineCase(ALL_STAFF, ({ siteId }) => ({
    body: { date: '2027-01-20', startTime: '18:00', endTime: '21:30', siteId },
  })),

  listMedical: defineCase(ALL_STAFF),
  getMedicalAllowance: defineCase(ALL_STAFF),
  requestMedical: defineRecordCases(
    ({ photoIds }) => ({ body: { amount: '50.00', relation: 'self', photoIds } }),
    [
      [['pendingMedical'], PHOTO_OWNER_ONLY],
      [['claimOfManager'], { manager: OK, others: PHOTO_MISSING }],
    ],
  ),
};
