import { routes, type RouteName } from '@lanyard/core/api';
import { OK, type AccessCase } from './access-case';
import { CALLERS, type Caller } from './callers';
import { adminCases } from './cases/admin';
import { attendanceCases } from './cases/attendance';
import { decisionCases } from './cases/decisions';
import { financeCases } from './cases/finance';
import { leadCases } from './cases/leads';
import { requestCases } from './cases/requests';
import { sessionCases } from './cases/session';
import type { Scenario } from './scenario';

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

/**
 * The expected outcome of every route for every caller. It states the policy of docs/security.md and must not
 * be derived from a route's `access` field. The first case of each route succeeds for at least one caller.
 */
export const ACCESS_MATRIX: Record<RouteName, AccessCase[]> = {
  ...adminCases,
  ...attendanceCases,
  ...decisionCases,
  ...financeCases,
  ...leadCases,
  ...requestCases,
  ...sessionCases,
};

/** A caller and an input for which `routeName` succeeds. */
export function getValidRequest(scenario: Scenario, routeName: RouteName) {
  const [{ expected, buildInput }] = ACCESS_MATRIX[routeName];
  return { caller: CALLERS.find((caller) => expected[caller] === OK), input: buildInput(scenario) };
}

/** Sends one request. The scenario is restored after a successful write, so requests are independent. */
export async function sendRequest(scenario: Scenario, caller: Caller, routeName: RouteName, input: object) {
  const response = await scenario.users[caller].send(routeName, input);
  const text = await response.text();
  if (response.ok && routes[routeName].method !== 'GET') await scenario.restore();

  const { status, headers } = response;
  return { status, headers, text, outcome: response.ok ? `${status}` : `${status} ${JSON.parse(text).code}` };
}
