import { describe, expect } from 'vitest';
import { clientFor } from '../server/client';
import { signIn, workAccountProof } from '../server/steps';
import { test } from './fixtures';
import { startPacedLoad } from './load';
import { FAILURE_STATES, startProxy } from './proxy';
import { TEST_TIMEOUT_MS } from './scale';

/** Exceeds the server's 10 database connections, so sign-ins that held one each would exhaust the pool. */
const SIGN_IN_COUNT = 12;

/** Expects concurrent sign-ins to get a 503 with `message`, and a sign-in to succeed once `proxy` is restored. */
async function expectSignInToFailAndRecover(testCompany, server, { proxy, message, claims = {} }) {
  const company = { ...testCompany, stranger: clientFor(server.url) };
  const users = await Promise.all(Array.from({ length: SIGN_IN_COUNT }, () => company.hire()));
  const proofs = await Promise.all(users.map(({ email }) => workAccountProof(company, email, claims)));

  const refusals = await Promise.all(
    proofs.map((proof) => company.stranger.refusal('proveWorkAccount', proof)),
  );
  for (const refusal of refusals)
    expect(refusal).toMatchObject({ status: 503, message: expect.stringContaining(message) });

  proxy.restoreService();
  expect((await signIn(company, users[0], claims)).id).toBe(users[0].id);
}

describe('sign-in outages', { timeout: TEST_TIMEOUT_MS }, () => {
  test.for(FAILURE_STATES)(
    'only sign-in fails while the SMS gateway is %s',
    async (state, { company, startTestServer }) => {
      const proxy = await startProxy(company.inbox.gateway.url, state);
      const server = await startTestServer({ SMS_URL: proxy.url });
      const load = await startPacedLoad(company, server);

      await expectSignInToFailAndRecover(company, server, {
        proxy,
        message: 'The text message could not be sent',
      });

      expect(await load.stopAndVerify()).toMatchObject({ retryCount: 0 });
    },
  );

  test.for(FAILURE_STATES)(
    'only sign-in fails while the key endpoint is %s',
    async (state, { company, startTestServer }) => {
      const { authority, tenantId } = company.provider.settings;
      const proxy = await startProxy(authority, state);
      const server = await startTestServer({ ENTRA_AUTHORITY: proxy.url });
      const load = await startPacedLoad(company, server);

      await expectSignInToFailAndRecover(company, server, {
        proxy,
        message: 'Microsoft sign-in cannot be reached',
        claims: { iss: `${proxy.url}/${tenantId}/v2.0` },
      });

      expect(await load.stopAndVerify()).toMatchObject({ retryCount: 0 });
    },
  );
});
