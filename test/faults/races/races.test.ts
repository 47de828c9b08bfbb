import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { startCompany } from '../../server/company';
import { buildSettings, startServer } from '../../server/process';
import { IS_LONG_RUN, TEST_TIMEOUT_MS } from '../scale';
import { OPERATION_BUILDERS } from './operations';
import {
  buildScenarioArbitrary,
  OPERATIONS_PER_SCENARIO,
  runScenario,
  type Cluster,
  type Outcome,
} from './scenario';

const DECISIONS = ['approveRequest', 'approveSeveral', 'rejectRequest'];
const PAYMENTS = ['payRequest', 'startPaymentRun', 'takeOutOfPaymentRun', 'payPaymentRun'];

/** `refusals` lists the `<route> <code>` pairs that show that the workload raced and reached its limits. */
const WORKLOADS = [
  {
    name: 'claims',
    routeNames: ['createClaim', 'editClaim', 'submitClaim', 'takeBackRequest', ...DECISIONS],
    refusals: ['submitClaim changed', 'takeBackRequest changed', 'approveRequest changed'],
  },
  {
    name: 'withdrawals',
    routeNames: ['requestWithdrawal', 'rejectRequest', ...PAYMENTS],
    refusals: ['requestWithdrawal over_balance', 'payRequest changed', 'payPaymentRun changed'],
  },
  {
    name: 'medical requests',
    routeNames: ['requestMedical', ...DECISIONS, ...PAYMENTS],
    refusals: ['requestMedical over_cap', 'approveRequest changed', 'payRequest changed'],
  },
  {
    name: 'leave',
    routeNames: ['requestLeave', 'takeBackRequest', 'setEntitlements', 'carryOverLeave', ...DECISIONS],
    refusals: [
      'requestLeave insufficient_balance',
      'requestLeave overlap',
      'setEntitlements below_used',
      'approveRequest changed',
    ],
  },
  {
    name: 'overtime',
    routeNames: ['requestOvertime', ...DECISIONS],
    refusals: ['requestOvertime date_taken', 'approveRequest changed'],
  },
  {
    name: 'attendance and corrections',
    routeNames: [
      'clockIn',
      'clockOut',
      'proposeMissedDay',
      'proposeRealEnd',
      'takeBackRequest',
      ...DECISIONS,
    ],
    refusals: ['clockIn changed', 'proposeMissedDay overlap', 'approveRequest changed'],
  },
  {
    name: 'all request kinds',
    routeNames: Object.keys(OPERATION_BUILDERS),
    refusals: ['approveRequest changed'],
  },
];

const OPERATION_COUNT = IS_LONG_RUN ? 100_000 : 2100;
const SCENARIOS_PER_WORKLOAD = Math.ceil(OPERATION_COUNT / OPERATIONS_PER_SCENARIO / WORKLOADS.length);
const SEED = IS_LONG_RUN ? Date.now() : 1;
const MAX_EXTRA_SCENARIOS = 50;
/** The seed fixes the operations but not their scheduling, so a failure is not shrunk. */
const PROPERTY_OPTIONS = { unbiased: true, endOnFailure: true };

let cluster: Cluster;

beforeAll(async () => {
  const company = await startCompany();
  const settings = buildSettings(company);
  const servers = await Promise.all([startServer(settings), startServer(settings)]);
  cluster = { company, serverUrls: servers.map(({ url }) => url), siteId: (await company.addSite()).id };
  return async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await company.close();
  };
}, TEST_TIMEOUT_MS);

/** Formats an outcome as `<route> ok` or `<route> <refusal code>`. */
function formatOutcome({ routeName, status, body }: Outcome) {
  if (status !== 200) return `${routeName} ${body.code}`;
  if (routeName === 'approveSeveral' && body.approved.length === 0)
    return `${routeName} ${body.skipped[0].code}`;
  return `${routeName} ok`;
}

test.for(WORKLOADS)(
  'concurrent operations on $name keep every invariant across two servers',
  { timeout: TEST_TIMEOUT_MS },
  async ({ routeNames, refusals }, { annotate }) => {
    const outcomeCounts: Record<string, number> = {};
    const property = fc.asyncProperty(buildScenarioArbitrary(routeNames), async (batches) => {
      const outcomes = await runScenario(cluster, batches);
      for (const key of outcomes.map(formatOutcome)) outcomeCounts[key] = (outcomeCounts[key] ?? 0) + 1;
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, seed: SEED, numRuns: SCENARIOS_PER_WORKLOAD });

    // The scheduler decides who wins each race, so extra scenarios run until every required outcome has occurred.
    const requiredOutcomes = [...routeNames.map((routeName) => `${routeName} ok`), ...refusals];
    const listMissingOutcomes = () => requiredOutcomes.filter((key) => !outcomeCounts[key]);
    for (let index = 1; index <= MAX_EXTRA_SCENARIOS && listMissingOutcomes().length > 0; index++) {
      await fc.assert(property, { ...PROPERTY_OPTIONS, seed: SEED + index, numRuns: 1 });
    }
    expect(listMissingOutcomes()).toEqual([]);
    await annotate(JSON.stringify(outcomeCounts, Object.keys(outcomeCounts).sort()));
  },
);
