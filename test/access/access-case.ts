import { CALLERS, type Caller } from './callers';
import type { Scenario } from './scenario';

// An outcome is the HTTP status, followed by the code of a refusal.
export const OK = '200';
export const NO_SESSION = '401 no_session';
export const CODE_REQUIRED = '403 code_required';
export const FORBIDDEN = '403 forbidden';
export const NOT_FOUND = '404 not_found';
export const CHANGED = '409 changed';
export const NOT_APPLICABLE = '422 not_applicable';
export const PHOTO_MISSING = '422 photo_missing';

/** `managers` covers `manager` and `actingManager`. `others` covers each signed-in caller that is not named. */
export type Outcomes = Partial<Record<Caller | 'managers', string>> & { others: string };

export const ALL_STAFF: Outcomes = { others: OK };
export const OWNER_ONLY: Outcomes = { owner: OK, others: NOT_FOUND };

export interface AccessCase {
  title: string;
  expected: Record<Caller, string>;
  buildInput(scenario: Scenario): object;
}

/** One request and its outcome for each caller. Unless `outcomes` names them, callers who are not signed in are refused. */
export function defineCase(
  outcomes: Outcomes,
  buildInput: AccessCase['buildInput'] = () => ({}),
  title = 'valid input',
): AccessCase[] {
  const namedOutcomes = {
    anonymous: NO_SESSION,
    deactivated: NO_SESSION,
    suspended: CODE_REQUIRED,
    manager: outcomes.managers,
    actingManager: outcomes.managers,
    ...outcomes,
  };
  const expected = Object.fromEntries(
    CALLERS.map((caller) => [caller, namedOutcomes[caller] ?? outcomes.others]),
  );
  return [{ title, expected, buildInput }];
}

/** One case for each record name in `table`. `buildInput` receives the record. */
export function defineRecordCases(buildInput: (record) => object, table: [names: string[], Outcomes][]) {
  return table.flatMap(([names, outcomes]) =>
    names.flatMap((name) => defineCase(outcomes, ({ records }) => buildInput(records[name]), name)),
  );
}

export function buildIdInput({ id }: { id: string }, body?: object) {
  return { params: { id }, body };
}
