import { expect, test } from 'vitest';
import { clientFor } from '../server/client';
import { startFakeBackend, startRealBackend } from './backends';

/** Fields whose values differ between any two backends. Only their presence is compared. */
const OPAQUE_FIELDS = ['token', 'nonce', 'issuer', 'nextCursor', 'storageKey'];
/** The approver's evidence is outside the specification, and the fake backend returns none. */
const IGNORED_FIELDS = ['evidence', 'warnings'];

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const ZERO_MILLISECONDS_PATTERN = /\.000(?=[+Z])/;

/** Makes `responses` comparable across backends. Each UUID becomes the index of its first occurrence. */
function normalizeResponses(responses) {
  const uuids = [];

  function replaceUuid(uuid) {
    if (!uuids.includes(uuid)) uuids.push(uuid);
    return `uuid-${uuids.indexOf(uuid)}`;
  }

  function normalizeValue(value) {
    if (typeof value === 'string')
      return value.replace(UUID_PATTERN, replaceUuid).replace(ZERO_MILLISECONDS_PATTERN, '');
    if (value === null || typeof value !== 'object') return value;
    if (Buffer.isBuffer(value)) return 'binary';
    if (Array.isArray(value)) return value.map(normalizeValue);
    const entries = Object.keys(value)
      .filter((key) => !IGNORED_FIELDS.includes(key))
      .sort()
      .map((key) => [key, OPAQUE_FIELDS.includes(key) ? Boolean(value[key]) : normalizeValue(value[key])]);
    return Object.fromEntries(entries);
  }

  return normalizeValue(responses);
}

/** Returns a client that appends each response body to `responses`. */
function createRecordingClient(url, token, responses) {
  const client = clientFor(url, token);
  function recordResponse(routeName, body) {
    responses.push({ routeName, body });
    return body;
  }
  return {
    call: async (routeName, input) => recordResponse(routeName, await client.call(routeName, input)),
    refusal: async (routeName, input) => recordResponse(routeName, await client.refusal(routeName, input)),
  };
}

/** Runs `scenario` against `backend`, closes `backend`, and returns the normalized responses. */
async function runScenario(scenario, backend) {
  const responses = [];
  const createClient = (token?: string) => createRecordingClient(backend.url, token, responses);
  const [staff, manager, finance] = [backend.staff, backend.manager, backend.finance].map((user) => ({
    ...user,
    ...createClient(user.token),
  }));
  try {
    await scenario({ ...backend, staff, manager, finance, stranger: createClient(), createClient });
  } finally {
    await backend.close();
  }
  return normalizeResponses(responses);
}

/** Defines a test in which `scenario` must pass on both backends and receive equal responses from them. */
export function testContract(title: string, scenario: (backend) => Promise<void>) {
  test(title, async () => {
    const realResponses = await runScenario(scenario, await startRealBackend());
    const fakeResponses = await runScenario(scenario, await startFakeBackend()).catch((cause) => {
      throw new Error('The scenario passed on the real backend and failed on the fake backend', { cause });
    });
    expect(fakeResponses).toEqual(realResponses);
  });
}
