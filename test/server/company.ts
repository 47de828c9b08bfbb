import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@lanyard/dev/server/databases';
import { startStandIns } from '@lanyard/dev/server/stand-ins/index';
import { LOOPBACK } from '@lanyard/dev/server/stand-ins/listen';
import { buildApp } from '@lanyard/server/app';
import { jobs } from '@lanyard/server/features/index';
import { beginCall, type Services } from '@lanyard/server/platform/call';
import { openDatabase, openPool } from '@lanyard/server/platform/database/connection';
import { browserBuild } from '@lanyard/server/platform/http/browser-build';
import { workerOptions } from '@lanyard/server/platform/jobs';
import { createLog } from '@lanyard/server/platform/log';
import { mediaFolder } from '@lanyard/server/platform/media';
import { openSession } from '@lanyard/server/platform/sessions';
import { runOnce } from 'graphile-worker';
import { clientFor } from './client';

export interface CompanyOptions {
  /** Where the server's clock stands until a test moves it. Left out, it runs as the real one does. */
  now?: string;
  timeZone?: string;
  /** Leaves the limits at zero, as a new company has them. */
  isNew?: boolean;
  /** The database to copy, by default the migrated one. `template0` gives a database with no tables. */
  templateDatabase?: string;
  browserBuildFolder?: string;
}

/** The real server on a database of its own, with the real senders talking to the stand-ins on loopback. */
export async function startCompany({
  now,
  timeZone = 'Asia/Singapore',
  isNew,
  templateDatabase = process.env.TEMPLATE_DATABASE,
  browserBuildFolder,
}: CompanyOptions = {}) {
  const database = await scratchDatabase(templateDatabase);
  const db = openDatabase(database.url, timeZone);
  const mediaDir = await mkdtemp(join(tmpdir(), 'lanyard-media-'));
  const { inbox, provider, senders } = await startStandIns(db);
  const logged: string[] = [];
  let stoppedAt = now ? Date.parse(now) : undefined;
  let people = 0;

  const services: Services = {
    company: { name: 'Example Works', currency: 'SGD', timeZone },
    publicUrl: '',
    secretKey: crypto.randomUUID(),
    clock: () => stoppedAt ?? Date.now(),
    log: createLog({
      write(line) {
        logged.push(line);
        if (JSON.parse(line).route) console.error(line);
      },
    }),
    db,
    ...senders,
    media: mediaFolder(mediaDir),
  };
  const app = await buildApp(services);
  if (browserBuildFolder)
    await app.register(browserBuild, { folder: browserBuildFolder, issuer: services.identity.issuer });
  const url = (services.publicUrl = await app.listen({ host: LOOPBACK, port: 0 }));

  const setPolicy = (limits) => db.updateTable('policy').set(limits).execute();
  if (!isNew)
    await setPolicy({ claimMaxPerItem: '1000.00', minWithdrawal: '10.00', medicalAnnualCap: '2000.00' });

  /** Adds a person, and gives their record together with a client that is signed in as them. */
  async function hire({ roles = [], ...fields } = {}) {
    const number = String(++people).padStart(4, '0');
    const call = beginCall(services);
    const user = await db
      .insertInto('users')
      .values({
        displayName: `Person ${people}`,
        email: `person${people}@example.com`,
        phone: `+658123${number}`,
        bankLast4: '1234',
        createdAt: call.now,
        roles: ['staff', ...roles],
        ...fields,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...user, ...clientFor(url, await openSession(call, user.id)) };
  }

  return {
    url,
    databaseUrl: database.url,
    db,
    services,
    inbox,
    provider,
    logged,
    mediaDir,
    stranger: clientFor(url),
    setPolicy,
    hire,

    async hireTeam() {
      const manager = await hire({ displayName: 'Line Manager', roles: ['approver'] });
      const staff = await hire({ displayName: 'Site Worker', managerId: manager.id });
      return { manager, staff, finance: await hire({ displayName: 'Finance Officer', roles: ['finance'] }) };
    },

    addSite: (fields = {}) =>
      db
        .insertInto('sites')
        .values({ name: 'North Yard', lat: 1.3, lng: 103.8, radiusM: 200, everyone: true, ...fields })
        .returningAll()
        .executeTakeFirstOrThrow(),

    today: () => beginCall(services).today,

    /** Lets time pass with nobody using the app. */
    wait(ms: number) {
      stoppedAt = services.clock() + ms;
    },

    /** Moves the clock, with everyone still signed in. */
    async travelTo(instant: string) {
      stoppedAt = Date.parse(instant);
      await db.updateTable('sessions').set({ createdAt: instant, lastUsedAt: instant }).execute();
    },

    /** Works the queue until no job is due. */
    async runJobs() {
      // graphile-worker's own pool is still closing, with no error listener, when `close` drops the database.
      const pgPool = openPool(database.url);
      const options = workerOptions(services, database.url, jobs);
      await runOnce({ ...options, connectionString: undefined, pgPool, concurrency: 1 });
      await pgPool.end();
    },

    mailTo: ({ email }) => inbox.messages.filter(({ to }) => to === email),
    lastCode: ({ phone }) => inbox.messages.findLast(({ to }) => to === phone)?.text.slice(0, 6),

    async close() {
      app.server.closeAllConnections();
      await app.close();
      inbox.close();
      provider.close();
      await db.destroy();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}

export type TestCompany = Awaited<ReturnType<typeof startCompany>>;
export type Person = Awaited<ReturnType<TestCompany['hire']>>;
