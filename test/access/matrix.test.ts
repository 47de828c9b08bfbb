import { httpStatusOf } from '@lanyard/core/api/exchange';
import { expect } from 'vitest';
import { NOT_FOUND, OK, PHOTO_MISSING } from './access-case';
import { CALLERS } from './callers';
import { buildBatchInput } from './cases/decisions';
import { test } from './fixtures';
import { ACCESS_MATRIX, ROUTE_NAMES, sendRequest } from './matrix';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function replaceIds(input: object) {
  return JSON.parse(JSON.stringify(input).replace(UUID_PATTERN, () => crypto.randomUUID()));
}

function omitDateHeader({ status, headers, text }) {
  return { status, text, headers: [...headers].filter(([name]) => name !== 'date') };
}

test('every route has an entry in the access matrix', () => {
  expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(ROUTE_NAMES.toSorted());
});

test('the first case of every route succeeds for some caller', () => {
  for (const [routeName, [firstCase]] of Object.entries(ACCESS_MATRIX))
    expect(Object.values(firstCase.expected), routeName).toContain(OK);
});

test.for(ROUTE_NAMES)('%s gives each caller the expected outcome', async (routeName, { getScenario }) => {
  for (const { title, expected, buildInput } of ACCESS_MATRIX[routeName]) {
    const actual = {};
    for (const caller of CALLERS) {
      const scenario = getScenario(caller);
      actual[caller] = (await sendRequest(scenario, caller, routeName, buildInput(scenario))).outcome;
    }
    expect.soft(actual, title).toEqual(expected);
  }
});

test.for(['manager', 'formerManager', 'actingManager', 'finance'])(
  'approveSeveral gives %s the outcome of approveRequest for each request',
  async (caller, { getScenario }) => {
    const scenario = getScenario(caller);
    for (const { title, expected } of ACCESS_MATRIX.approveRequest) {
      const { text } = await sendRequest(
        scenario,
        caller,
        'approveSeveral',
        buildBatchInput(scenario.records[title]),
      );
      const [refusal] = JSON.parse(text).skipped;
      expect.soft(refusal ? `${httpStatusOf(refusal)} ${refusal.code}` : OK, title).toBe(expected[caller]);
    }
  },
);

test('a hidden record or photo and a missing one give the same status, headers and body', async ({
  getScenario,
}) => {
  expect.hasAssertions();
  for (const routeName of ROUTE_NAMES) {
    for (const { title, expected, buildInput } of ACCESS_MATRIX[routeName]) {
      for (const caller of CALLERS.filter((name) => [NOT_FOUND, PHOTO_MISSING].includes(expected[name]))) {
        const scenario = getScenario(caller);
        const input = buildInput(scenario);
        const missingInput =
          expected[caller] === NOT_FOUND ? replaceIds(input) : { ...input, body: replaceIds(input.body) };
        // The client chooses the id of a new draft, so an unused id creates one.
        if (routeName === 'createClaim' && input.body.id) continue;

        const [hidden, missing] = await Promise.all([
          sendRequest(scenario, caller, routeName, input),
          sendRequest(scenario, caller, routeName, missingInput),
        ]);
        expect
          .soft(omitDateHeader(hidden), `${routeName}, ${title}, ${caller}`)
          .toEqual(omitDateHeader(missing));
      }
    }
  }
});
