import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { buildApp } from '@lanyard/server/app';
import { jobs } from '@lanyard/server/features/index';
import type { Services } from '@lanyard/server/platform/call';
import { openDatabase } from '@lanyard/server/platform/database/connection';
import { migrate } from '@lanyard/server/platform/database/migrate';
import { startWorker } from '@lanyard/server/platform/jobs';
import { createLog } from '@lanyard/server/platform/log';
import { mediaFolder } from '@lanyard/server/platform/media';
import { serveApp } from './bundler';
import { dropDatabase, ensureDatabase, findServer, NoDatabaseServer } from './databases';
import { DEMO_COMPANY, seedDemo } from './demo';
import { startStandIns } from './stand-ins';
import { deskPages } from './stand-ins/desk';
import { LOOPBACK } from './stand-ins/listen';

/** One for each checkout, since the photos that it points to are in the checkout. */
const DATABASE = `lanyard_dev_${hash('sha256', process.cwd()).slice(0, 8)}`;
const MEDIA_DIR = '.data/media';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function lanAddress(): string {
  const card = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal);
  return card?.address ?? stop('This machine is on no network that a phone could reach.');
}

async function prepareDatabase(): Promise<string> {
  const server = await findServer();
  if (options.reset) {
    await Promise.all([dropDatabase(server, DATABASE), rm(MEDIA_DIR, { recursive: true, force: true })]);
  }
  const url = await ensureDatabase(server, DATABASE);
  await migrate(url);
  return url;
}

const databaseUrl = await prepareDatabase().catch((error: Error) =>
  stop(error instanceof NoDatabaseServer ? error.message : String(error.stack)),
);
console.log('Starting Lanyard. The first bundle takes about a minute.');

const host = options.lan ? lanAddress() : LOOPBACK;
const port = Number(process.env.PORT ?? 8080);
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const db = openDatabase(databaseUrl, timeZone);
const { inbox, senders } = await startStandIns(db, {
  host,
  onMessage: ({ channel, to, subject, text }) =>
    console.log(`${channel === 'sms' ? 'SMS' : 'Mail'} to ${to}: ${subject ?? text}`),
});

const services: Services = {
  ...senders,
  company: { ...DEMO_COMPANY, timeZone },
  publicUrl: `http://localhost:${port}`,
  secretKey: crypto.randomUUID(),
  clock: Date.now,
  log: createLog().child({}, { level: 'error' }),
  db,
  media: mediaFolder(MEDIA_DIR),
};
await seedDemo(services);

const app = await buildApp(services);
await app.register(deskPages, {
  messages: inbox.messages,
  sites: () => db.selectFrom('sites').selectAll().where('active', 'is', true).orderBy('name').execute(),
});
const bundler = await serveApp(app, { lanUrl: options.lan ? `http://${host}:${port}` : undefined });
await app
  .listen({ host: options.lan ? '0.0.0.0' : 'localhost', port })
  .catch(() => stop(`Port ${port} is taken. Set PORT to another.`));
await startWorker(services, databaseUrl, jobs);

console.log(`\nOpen ${services.publicUrl}\n`);
if (options.lan) console.log(`In the development build on a phone, enter http://${host}:${bundler.port}\n`);
