import { rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { clientFor } from '../server/client';
import { signIn, workAccountProof } from '../server/steps';
import { POLL_OPTIONS, getLiveUrl, test } from './fixtures';
import { startLoad } from './load';
import { startProxy } from './proxy';
import { TEST_TIMEOUT_MS } from './scale';

/** Keeps the mail backlog small while a test waits for a timeout in the server. */
const THINK_TIME_MS = 100;
/** Exceeds the server's 10 database connections, so sign-ins that held one each would exhaust the pool. */
const SIGN_IN_COUNT = 12;
const SMTP_TIMEOUT_MS = 1500;
const FAILURE_STATES = ['down', 'hanging'] as const;

function startPacedLoad(company, server) {
  return startLoad(company, { getServerUrl: () => getLiveUrl(server), thinkTimeMs: THINK_TIME_MS });
}

async function replaceSymlink(linkPath: string, targetPath: string) {
  await symlink(targetPath, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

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

describe('outages under load', { timeout: TEST_TIMEOUT_MS }, () => {
  test('an unwritable media directory leaves no record without its photo', async ({
    company,
    startTestServer,
  }) => {
    // File modes do not restrict root. A symlink to a regular file fails every write with ENOTDIR for any user.
    const linkPath = join(company.mediaDir, 'link');
    const filePath = join(company.mediaDir, 'file');
    await writeFile(filePath, '');
    await replaceSymlink(linkPath, company.mediaDir);
    const server = await startTestServer({ MEDIA_DIR: linkPath });
    const load = await startPacedLoad(company, server);
    await load.waitForProgress();

    await replaceSymlink(linkPath, filePath);
    await expect.poll(load.getRetryCount, POLL_OPTIONS).toBeGreaterThan(3);
    await replaceSymlink(linkPath, company.mediaDir);

    await load.stopAndVerify();
  });

  test.for(FAILURE_STATES)(
    'all mail arrives after the SMTP server was %s',
    async (state, { company, startTestServer }) => {
      const proxy = await startProxy(company.inbox.smtpUrl, state);
      const server = await startTestServer({ SMTP_URL: `${proxy.url}?greetingTimeout=${SMTP_TIMEOUT_MS}` });
      const load = await startPacedLoad(company, server);
      const listFaults = () => company.db.selectFrom('deliveryFaults').select('channel').execute();

      await expect.poll(listFaults, POLL_OPTIONS).toEqual([{ channel: 'mail' }]);
      await load.waitForProgress();
      proxy.restoreService();

      expect(await load.stopAndVerify()).toMatchObject({ retryCount: 0 });
    },
  );

  test('scheduled jobs run ahead of a mail backlog while the SMTP server hangs', async ({
    company,
    startTestServer,
  }) => {
    const { db } = company;
    const letter = JSON.stringify({ to: 'person@example.com', subject: 'Backlog', paragraphs: [] });
    await sql`select graphile_worker.add_job('send_letter', ${letter}) from generate_series(1, 1000)`.execute(
      db,
    );
    await db.insertInto('signInAttempts').values({ nonce: 'expired', createdAt: '2020-01-01' }).execute();
    const proxy = await startProxy(company.inbox.smtpUrl, 'hanging');

    await startTestServer({ SMTP_URL: `${proxy.url}?greetingTimeout=${SMTP_TIMEOUT_MS}` });

    await expect.poll(() => db.selectFrom('signInAttempts').select('id').execute(), POLL_OPTIONS).toEqual([]);
    const untriedJobs = await sql`
      select from graphile_worker.jobs where task_identifier = 'send_letter' and attempts = 0`.execute(db);
    expect(untriedJobs.rows.length).toBeGreaterThan(0);
  });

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
