import { inspect } from 'node:util';
import { routes } from '@lanyard/core/api';
import { expect } from 'vitest';
import { test } from '../access/fixtures';
import { getValidRequest, ROUTE_NAMES, sendRequest } from '../access/matrix';
import { isUserFacingMessage } from './messages';
import { applyMutation, listMutations } from './mutations';
import { CURSORS } from './values';

const ROUTES_WITH_INPUT = ROUTE_NAMES.filter((name) => listMutations(routes[name]).length > 0);

/** A success of the declared shape, or a 4xx whose messages are all fit to show. */
function isAcceptableResponse({ answer: responseSchema }, { status, text }) {
  if (status >= 500) return false;
  if (status === 200) return responseSchema === 'file' || responseSchema.safeParse(JSON.parse(text)).success;
  const { message, fields = {} } = JSON.parse(text);
  return [message, ...Object.values(fields)].every(isUserFacingMessage);
}

test.for([
  ['requestLeave', ['body', 'endDate'], '9999-12-31'],
  ['createClaim', ['body', 'expenseDate'], '2027-02-30'],
  ['createLead', ['body', 'phone'], 'a\0b'],
  ['approveSeveral', ['body', 'requests', 0, 'version'], 2 ** 31],
  ['listLeaveBalances', ['query', 'year'], -1],
])('the mutations of %s set %j to %j', ([routeName, path, value]) => {
  expect(listMutations(routes[routeName])).toContainEqual({ path, value });
});

test.for(ROUTES_WITH_INPUT)(
  '%s accepts or clearly refuses every mutation of one field',
  async (routeName, { scenario }) => {
    const { caller, input } = getValidRequest(scenario, routeName);
    const failures = [];
    for (const mutation of listMutations(routes[routeName])) {
      const response = await sendRequest(scenario, caller, routeName, applyMutation(input, mutation));
      if (isAcceptableResponse(routes[routeName], response)) continue;
      const value = inspect(mutation.value, { maxStringLength: 60, maxArrayLength: 1 });
      failures.push(
        `${mutation.path.join('.')} = ${value}: ${response.status} ${response.text.slice(0, 200)}`,
      );
    }
    expect(failures).toEqual([]);
  },
);

test('each paged route accepts one of the generated cursors, so their mutations reach its query', async ({
  scenario,
}) => {
  async function acceptsSomeCursor(routeName) {
    const { caller, input } = getValidRequest(scenario, routeName);
    for (const cursor of CURSORS) {
      const query = { ...input.query, cursor };
      if ((await sendRequest(scenario, caller, routeName, { ...input, query })).status === 200) return true;
    }
    return false;
  }

  for (const routeName of ROUTE_NAMES.filter((name) => routes[name].query?.shape.cursor))
    expect.soft(await acceptsSomeCursor(routeName), routeName).toBe(true);
});
