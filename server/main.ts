import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { jobs } from './features';
import type { Services } from './platform/call';
import { openDatabase } from './platform/database/connection';
import { migrate } from './platform/database/migrate';
import { registerAppLinks } from './platform/http/app-links';
import { browserBuild } from './platform/http/browser-build';
import { entraIdentity } from './platform/identity';
import { startWorker } from './platform/jobs';
import { createLog } from './platform/log';
import { smtpMailer } from './platform/mail/smtp';
import { mediaFolder } from './platform/media';
import { readSettings, serverSettings, exitWithErrors } from './platform/settings';
import { smsGateway } from './platform/sms';

const BROWSER_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const settings = readSettings(serverSettings);
const { DATABASE_URL, TLS_CERT_FILE, TLS_KEY_FILE } = settings;

const services: Services = {
  company: {
    name: settings.COMPANY_NAME,
    currency: settings.COMPANY_CURRENCY,
    timeZone: settings.COMPANY_TIME_ZONE,
  },
  publicUrl: settings.PUBLIC_URL,
  secretKey: settings.SECRET_KEY,
  clock: Date.now,
  log: createLog(),
  db: openDatabase(DATABASE_URL, settings.COMPANY_TIME_ZONE),
  identity: entraIdentity({
    authority: settings.ENTRA_AUTHORITY,
    tenantId: settings.ENTRA_TENANT_ID,
    clientId: settings.ENTRA_CLIENT_ID,
  }),
  sms: smsGateway({
    url: settings.SMS_URL,
    encoding: settings.SMS_ENCODING,
    toField: settings.SMS_TO_FIELD,
    textField: settings.SMS_TEXT_FIELD,
    fields: settings.SMS_FIELDS,
    authorization: settings.SMS_AUTHORIZATION,
  }),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  media: mediaFolder(settings.MEDIA_DIR),
};

await migrate(DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) =>
  exitWithErrors([`DATABASE_URL names a database that cannot be used: ${message || code}`]),
);

const app = await buildApp(services, {
  trustProxy: settings.TRUST_PROXY,
  ...(TLS_CERT_FILE &&
    TLS_KEY_FILE && { https: { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) } }),
});
registerAppLinks(app, settings);
await app.register(browserBuild, { folder: BROWSER_BUILD, issuer: services.identity.issuer });

// graphile-worker does not await the query that records a job's result, so a lost database connection rejects
// with no handler and would terminate the process. The job stays locked until `unlock_stale_jobs` releases it.
process.on('unhandledRejection', (error) =>
  services.log.error({ err: error }, 'Unhandled promise rejection'),
);

const worker = await startWorker(services, DATABASE_URL, jobs);
await app.listen({ host: settings.HOST, port: settings.PORT });

async function shutDownServer(signal: NodeJS.Signals): Promise<void> {
  services.log.info(`Shutting down on ${signal}`);
  // `close` waits for a connection that has a request in flight, which would then stay open for 72 s.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), worker.stop()]);
  await services.db.destroy();
}
process.once('SIGTERM', shutDownServer).once('SIGINT', shutDownServer);
