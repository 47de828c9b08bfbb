import { routes } from '@lanyard/core/api';
import { expect } from 'vitest';
import { about, openRequest } from '../server/steps';
import { OK } from './access-case';
import { SIGNED_IN_CALLERS } from './callers';
import { test } from './fixtures';
import { ACCESS_MATRIX, ROUTE_NAMES, sendRequest } from './matrix';
import { getCommentMarker, getTextMarker, type Scenario } from './scenario';
import { DECIDED_WITHOUT_PAYMENT, PENDING, REQUEST_VISIBILITY, WITHDRAWALS } from './visibility';

const DECIDED = [...DECIDED_WITHOUT_PAYMENT, 'approvedClaim', 'approvedMedical', 'rejectedMedical'];
const ATTENDANCE = ['openAttendance', 'autoClosedAttendance', 'reviewedAttendance', 'approvedCorrection'];
const listForManagers = (names: string[]) => ({ manager: names, actingManager: names });

/** The records or users that each list holds. It is empty for every other caller who may call the route. */
const LIST_CONTENTS = {
  listRequests: {
    owner: [
      ...PENDING,
      ...DECIDED,
      ...WITHDRAWALS,
      'draftClaim',
      'withdrawnClaim',
      'cancelledLeave',
      'medicalApprovedByManager',
    ],
    manager: ['claimOfManager'],
    finance: ['claimOfFinance', 'medicalOfFinance', 'withdrawalOfFinance'],
  },
  listClaims: {
    owner: ['draftClaim', 'withdrawnClaim', 'pendingClaim', 'approvedClaim', 'rejectedClaim'],
    manager: ['claimOfManager'],
    finance: ['claimOfFinance'],
  },
  listClaimedOn: {
    owner: ['pendingClaim', 'approvedClaim'],
    manager: ['claimOfManager'],
    finance: ['claimOfFinance'],
  },
  listWalletEntries: {
    owner: ['approvedClaim', ...WITHDRAWALS],
    finance: ['claimOfFinance', 'withdrawalOfFinance'],
  },
  listLeaveRequests: { owner: ['pendingLeave', 'approvedLeave', 'rejectedLeave', 'cancelledLeave'] },
  listOvertime: { owner: ['pendingOvertime', 'approvedOvertime', 'rejectedOvertime'] },
  listMedical: {
    owner: ['pendingMedical', 'approvedMedical', 'rejectedMedical', 'medicalApprovedByManager'],
    finance: ['medicalOfFinance'],
  },
  listAttendance: { owner: ATTENDANCE },
  listLeads: { owner: ['lead'] },
  listSimilarLeads: { owner: ['lead'] },
  listMeetings: { owner: ['meeting'] },
  listApprovals: { ...listForManagers(PENDING), finance: ['pendingWithdrawal'] },
  listDecided: {
    formerManager: DECIDED,
    manager: ['medicalApprovedByManager'],
    finance: ['paidWithdrawal', 'rejectedWithdrawal'],
  },
  listTeam: listForManagers(['owner', 'colleague']),
  listTeamLeave: listForManagers(['approvedLeave']),
  listMemberAttendance: listForManagers(ATTENDANCE),
  listRecordsToReview: listForManagers(['autoClosedAttendance']),
  listPayouts: {
    finance: [
      'pendingWithdrawal',
      'approvedMedical',
      'medicalApprovedByManager',
      'withdrawalOfFinance',
      'medicalOfFinance',
    ],
  },
  listLeaversOwed: { finance: ['deactivated'] },
};

/** The scenario's name for a list item. An attendance record that a correction added has that correction's name. */
function getItemName({ records, users }: Scenario, item) {
  const itemId = item.targetId ?? item.requestId ?? item.correctionId ?? item.id;
  return Object.entries({ ...records, ...users }).find(([, { id }]) => id === itemId)?.[0];
}

/** The concatenated bodies of every GET request of the matrix that succeeds for `caller`. */
async function readEverything(scenario: Scenario, caller) {
  let responseText = '';
  for (const routeName of ROUTE_NAMES.filter((name) => routes[name].method === 'GET')) {
    for (const { buildInput } of ACCESS_MATRIX[routeName].filter(({ expected }) => expected[caller] === OK))
      responseText += (await sendRequest(scenario, caller, routeName, buildInput(scenario))).text;
  }
  return responseText;
}

test('every request of the scenario has a row in the visibility table', ({ scenario: { records } }) => {
  const requestNames = Object.keys(records).filter((name) => records[name].targetType);
  expect(REQUEST_VISIBILITY.flatMap(({ names }) => names).sort()).toEqual(requestNames.sort());
});

test.for(Object.keys(LIST_CONTENTS))(
  '%s lists exactly what each caller may see',
  async (routeName, { getScenario }) => {
    const [{ expected, buildInput }] = ACCESS_MATRIX[routeName];
    for (const caller of SIGNED_IN_CALLERS.filter((name) => expected[name] === OK)) {
      const scenario = getScenario(caller);
      const { items } = await scenario.users[caller].call(routeName, buildInput(scenario));
      const expectedNames = LIST_CONTENTS[routeName][caller] ?? [];
      expect
        .soft(items.map((item) => getItemName(scenario, item)).sort(), caller)
        .toEqual(expectedNames.toSorted());
    }
  },
);

test.for(SIGNED_IN_CALLERS)(
  'across all responses and exports, %s receives the text and comments of exactly the records they may read',
  async (caller, { getScenario }) => {
    const scenario = getScenario(caller);
    const responseText = await readEverything(scenario, caller);
    const disclosedNames = Object.keys(scenario.records).filter(
      (name) => responseText.includes(getTextMarker(name)) || responseText.includes(getCommentMarker(name)),
    );

    // A withdrawal has no text unless it was rejected with a comment.
    const hasText = (name) =>
      scenario.records[name].targetType !== 'withdrawal' || name === 'rejectedWithdrawal';
    const readableNames = [...REQUEST_VISIBILITY, { names: ['lead', 'meeting'], readers: ['owner'] }]
      .filter(({ readers }) => readers.includes(caller))
      .flatMap(({ names }) => names);
    expect(disclosedNames.sort()).toEqual(readableNames.filter(hasText).sort());
  },
);

test.for(['manager', 'finance'])(
  '%s sees the amount of a medical request that someone else approved, without patient or documents',
  async (caller, { scenario: { users, records } }) => {
    expect(await openRequest(users[caller], records.approvedMedical)).toMatchObject({
      amount: '50.00',
      relation: null,
      description: '',
      photoIds: [],
    });
  },
);

test('paying a medical request returns no patient, text or documents', async ({ scenario }) => {
  const { text } = await sendRequest(
    scenario,
    'finance',
    'payRequest',
    about(scenario.records.approvedMedical),
  );
  expect(JSON.parse(text)).toMatchObject({ relation: null, description: '', photoIds: [] });
});

test('finance sees the payment reference of a medical request, but not the approver’s comment', async ({
  scenario: { users, records, restore },
  onTestFinished,
}) => {
  onTestFinished(restore);
  await users.finance.call('payRequest', about(records.approvedMedical, 'Transfer 7'));
  const { timeline } = await openRequest(users.finance, records.approvedMedical);
  expect(timeline.map(({ action, comment }) => [action, comment])).toEqual([
    ['submit', null],
    ['approve', null],
    ['pay', 'Transfer 7'],
  ]);
});
