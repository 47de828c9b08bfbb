import { sql } from 'kysely';
import type { Call } from '../../platform/call';
import { defineJob, type Job } from '../../platform/jobs';
import { deleteExpiredRows, deleteOrphanPhotos } from './cleanup';

/** graphile-worker keeps a killed worker's locks for 4 hours. Every job here finishes well within 5 minutes. */
async function unlockStaleJobs({ db }: Call): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(
    array(select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes')
  )`.execute(db);
}

export const housekeepingJobs: Job[] = [
  defineJob({ name: 'unlock_stale_jobs', every: '* * * * *', run: unlockStaleJobs }),
  defineJob({ name: 'delete_expired_rows', every: '17 * * * *', run: deleteExpiredRows }),
  defineJob({ name: 'delete_orphan_photos', every: '43 19 * * *', run: deleteOrphanPhotos }),
];
