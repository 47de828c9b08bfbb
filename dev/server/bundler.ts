import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';
import { freePort } from './stand-ins/listen';

/** Starts Expo's dev server on the dev entry point, and serves it at every path that `app` leaves free. */
export async function serveApp(
  app: FastifyInstance,
  { lanUrl }: { lanUrl?: string } = {},
): Promise<{ port: number }> {
  const port = await freePort();
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--web', '--port', String(port), lanUrl ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        EXPO_PUBLIC_PUSH: 'local',
        EXPO_PUBLIC_API_URL: lanUrl,
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_WEB_SETUP: '0',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code));

  const upstream = `http://localhost:${port}`;
  while (!(await fetch(`${upstream}/status`).catch(() => null))) await sleep(200);
  await app.register(proxy, { upstream, websocket: true, undici: { headersTimeout: 0, bodyTimeout: 0 } });

  // Bundled now, so that the address works as soon as it is printed.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(upstream)).text())?.[1];
  await (await fetch(upstream + script)).arrayBuffer();
  return { port };
}
