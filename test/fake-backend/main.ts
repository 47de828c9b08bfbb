import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { serveApp } from '@lanyard/dev/server/bundler';
import { deskPages } from '@lanyard/dev/server/stand-ins/desk';
import { LOOPBACK_ORIGIN } from './api';
import { buildFakeBackend } from './backend';
import { FAULT_PATH } from './faults';

const { values: options } = parseArgs({
  options: {
    /** The address to listen on. A phone needs this machine's LAN address. */
    host: { type: 'string' },
    /** Seeds a manager and a finance officer beside the one staff user. */
    approvers: { type: 'boolean' },
    /** Serves the API without starting the bundler. */
    'api-only': { type: 'boolean' },
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const host = options.host ?? 'localhost';
const port = Number(process.env.PORT ?? 8090);
const url = `http://${host}:${port}`;

const { app, store, sentMessages } = await buildFakeBackend({
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  clock: Date.now,
  withApprovers: options.approvers,
  host: options.host,
  onSms: ({ to, text }) => console.log(`SMS to ${to}: ${text}`),
});
await app.register(async (pages) => {
  // A development build on another port reads the SMS inbox and its position from these pages.
  await pages.register(cors, { origin: LOOPBACK_ORIGIN, preflight: false });
  await pages.register(deskPages, { messages: sentMessages, sites: async () => store.sites });
});

if (!options['api-only']) {
  console.log('Starting Lanyard on the fake backend. The first bundle takes about a minute.');
  // The bundler inherits this setting, which points the app at the fake backend.
  process.env.EXPO_PUBLIC_API_URL = url;
  const bundler = await serveApp(app, { lanUrl: options.host ? url : undefined });
  if (options.host) console.log(`In the development build on a phone, enter http://${host}:${bundler.port}`);
}

await app.listen({ host, port }).catch((error: Error) => {
  console.error(`Cannot listen on ${host}:${port}: ${error.message}. Change PORT or --host.`);
  process.exit(1);
});

const curlCommand = `curl -X PUT ${url}${FAULT_PATH} -H 'content-type: application/json' -d`;
console.log(`
${options['api-only'] ? `Point the app at it with EXPO_PUBLIC_API_URL=${url}` : `Open ${url}`}

Slow:  ${curlCommand} '{"delayMs": 5000}'
401:   ${curlCommand} '{"status": 401, "count": 1}'
5xx:   ${curlCommand} '{"status": 500, "route": "listClaims"}'
Clear: ${curlCommand} '{}'
`);
