import { Logger, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import { beginCall, type Call, type Services } from './call';
import { openPool, type Database } from './database/connection';
import { prepareCommand, type Slots } from './database/prepare';

const POOL_SIZE = 4;
/** Ahead of the default priority 0, so a mail backlog does not delay scheduled jobs. */
const SCHEDULED_JOB_PRIORITY = -1;

interface JobDescription<Payload> {
  name: string;
  /** A crontab schedule, in UTC. Such a job also runs at start, to make up for time that the server was down. */
  every?: string;
  run(call: Call, payload: Payload): Promise<void>;
}

export interface Job<Payload = never> extends JobDescription<Payload> {
  /** In a transaction, the job commits or rolls back with it. */
  queue(db: Database, payload: Payload): Promise<void>;
}

const addJob = prepareCommand(
  (_, job: Slots<{ name: string; payload: string }>) =>
    sql`select from graphile_worker.add_job(${job.name}::text, ${job.payload}::json)`,
);

export function defineJob<Payload = unknown>(job: JobDescription<Payload>): Job<Payload> {
  return {
    ...job,
    queue: async (db, payload) =>
      void (await addJob(db, { name: job.name, payload: JSON.stringify(payload) })),
  };
}

export function workerOptions(services: Services, databaseUrl: string, jobs: readonly Job[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(beginCall(services), payload as never);

  const logger = new Logger(() => (level, message) => {
    if (level === 'error') services.log.error(message);
  });
  return {
    connectionString: databaseUrl,
    maxPoolSize: POOL_SIZE,
    concurrency: 3,
    noHandleSignals: true,
    taskList,
    logger,
  };
}

export async function startWorker(
  services: Services,
  databaseUrl: string,
  jobs: readonly Job[],
): Promise<Runner> {
  const scheduledJobs = jobs.filter(({ every }) => every);
  const runner = await run({
    ...workerOptions(services, databaseUrl, jobs),
    // On `stop`, graphile-worker ends a pool of its own before the last job's completion is stored, so that job
    // would run again. This pool stays open, and lets the process exit once it is idle.
    connectionString: undefined,
    pgPool: openPool(databaseUrl, { max: POOL_SIZE, allowExitOnIdle: true }),
    crontab: scheduledJobs
      .map(({ name, every }) => `${every} ${name} ?max=1&jobKey=${name}&priority=${SCHEDULED_JOB_PRIORITY}`)
      .join('\n'),
  });
  for (const { name } of scheduledJobs) {
    await runner.addJob(name, {}, { jobKey: name, maxAttempts: 1, priority: SCHEDULED_JOB_PRIORITY });
  }
  return runner;
}
