import { rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { POLL_OPTIONS, test } from './fixtures';
import { startPacedLoad } from './load';
import { FAILURE_STATES, startProxy } from './proxy';
import { TEST_TIMEOUT_MS } from './scale';

const SMTP_TIMEOUT_MS = 1500;

async function replaceSymlink(linkPath: string, targetPath: string) {
  await symlink(targetPath, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

describe('media and mail outages', { timeout: TEST_TIMEOUT_MS }, () => {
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
});
