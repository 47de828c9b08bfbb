import {
  buildIdInput,
  defineCase,
  defineRecordCases,
  FORBIDDEN,
  NOT_FOUND,
  OK,
  type Outcomes,
} from '../access-case';

const FINANCE_ONLY = { finance: OK, others: FORBIDDEN };

function defineExportCases(kinds: string[], outcomes: Outcomes) {
  const query = { from: '2027-01-01', to: '2027-12-31' };
  return kinds.flatMap((kind) => defineCase(outcomes, () => ({ params: { kind }, query }), kind));
}

export const financeCases = {
  listPayouts: defineCase(FINANCE_ONLY),
  listLeaversOwed: defineCase(FINANCE_ONLY),
  raiseFinalWithdrawal: [
    ...defineCase(FINANCE_ONLY, ({ users }) => buildIdInput(users.deactivated), 'deactivated user'),
    ...defineCase(
      { finance: '422 not_a_leaver', others: FORBIDDEN },
      ({ users }) => buildIdInput(users.owner),
      'active user',
    ),
  ],
  listPaymentRuns: defineCase(FINANCE_ONLY),
  startPaymentRun: defineRecordCases(
    ({ id }) => ({ body: { requestIds: [id] } }),
    [
      [['pendingWithdrawal', 'approvedMedical'], FINANCE_ONLY],
      [['pendingMedical', 'rejectedMedical', 'approvedClaim'], { finance: NOT_FOUND, others: FORBIDDEN }],
      [['withdrawalOfFinance', 'medicalOfFinance'], { others: FORBIDDEN }],
    ],
  ),
  getPaymentRun: defineCase(FINANCE_ONLY, ({ records }) => buildIdInput(records.paymentRun)),
  exportPaymentRun: defineCase(FINANCE_ONLY, ({ records }) => buildIdInput(records.paymentRun)),
  takeOutOfPaymentRun: defineCase(FINANCE_ONLY, ({ records }) =>
    buildIdInput(records.paymentRun, { requestIds: [records.heldWithdrawal.id] }),
  ),
  payPaymentRun: defineCase(FINANCE_ONLY, ({ records: { paymentRun } }) =>
    buildIdInput(paymentRun, { version: paymentRun.version }),
  ),
  getExport: [
    ...defineExportCases(['attendance', 'overtime', 'leave'], { ...FINANCE_ONLY, admin: OK }),
    ...defineExportCases(['claims', 'payouts', 'wallets'], FINANCE_ONLY),
  ],
};
