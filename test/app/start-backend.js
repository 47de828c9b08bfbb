import { fork } from 'node:child_process';
import { once } from 'node:events';

export default async function startBackend() {
  globalThis.backend = fork('test/app/backend.ts', { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(globalThis.backend, 'message'), once(globalThis.backend, 'exit')]);
  if (typeof url !== 'string') throw new Error('The backend for the app’s tests did not start');
  process.env.BACKSTAGE_URL = url;
}
