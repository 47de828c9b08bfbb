import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TestCompany } from '../server/company';
import { POLL_OPTIONS } from './fixtures';
import { IS_LONG_RUN } from './scale';

/** Simulates elapsed time: retries become due, and locks taken before `lockedBefore` become stale. */
async function advanceJobQueue({ db }: TestCompany, lockedBefore: Date) {
  await sql`update graphile_worker._private_jobs set run_at = now() where run_at > now()`.execute(db);
  const { numAffectedRows } = await sql`
    update graphile_worker._private_jobs set locked_at = now() - interval '6 minutes'
    where locked_at < ${lockedBefore}`.execute(db);
  // The long run waits for the server's own schedule, which takes up to a minute.
  if (numAffectedRows > 0 && !IS_LONG_RUN) {
    await sql`select graphile_worker.add_job('unlock_stale_jobs')`.execute(db);
  }
}

/** Lists the received mail about requests, each as `<recipient> <request path>`. */
function listRequestMail({ inbox }: TestCompany) {
  return inbox.messages.flatMap(({ to, text }) => {
    const path = text.match(/\/requests\/\S+/);
    return path ? [`${to} ${path}`] : [];
  });
}

/**
 * Waits until one distinct mail per timeline entry has arrived, and returns the mail and duplicate counts.
 * Each request must have a single decider, and at most one submission and one decision.
 */
export async function waitForAllMail(company: TestCompany) {
  const startedAt = new Date();
  const entries = await company.db.selectFrom('approvalActions').select('id').execute();

  async function countDistinctMail() {
    await advanceJobQueue(company, startedAt);
    return new Set(listRequestMail(company)).size;
  }
  await expect.poll(countDistinctMail, { ...POLL_OPTIONS, interval: 500 }).toBe(entries.length);
  return { mailCount: entries.length, duplicateMailCount: listRequestMail(company).length - entries.length };
}
