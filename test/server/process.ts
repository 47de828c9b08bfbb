import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { RunningProvider } from '@lanyard/dev/server/stand-ins/identity-provider';
import type { Inbox } from '@lanyard/dev/server/stand-ins/inbox';
import { freePort, LOOPBACK } from '@lanyard/dev/server/stand-ins/listen';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../server/dist', import.meta.url));

/** Environment variables of the production server. */
export type ServerSettings = Record<string, string>;

/** A `TestCompany` fits, and so does any database URL and media directory with the result of `startStandIns`. */
interface ServerDependencies {
  databaseUrl: string;
  mediaDir: string;
  inbox: Inbox;
  provider: RunningProvider;
}

export function buildSettings({
  databaseUrl,
  mediaDir,
  inbox,
  provider,
}: ServerDependencies): ServerSettings {
  return {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PUBLIC_URL: `http://${LOOPBACK}`,
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
    COMPANY_NAME: 'Example Works',
    COMPANY_TIME_ZONE: 'Asia/Singapore',
    COMPANY_CURRENCY: 'SGD',
    ENTRA_AUTHORITY: provider.settings.authority,
    ENTRA_TENANT_ID: provider.settings.tenantId,
    ENTRA_CLIENT_ID: provider.settings.clientId,
    SMS_URL: inbox.gateway.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'lanyard@example.com',
    MEDIA_DIR: mediaDir,
  };
}

/** Spawns the production build. Its working directory is `server/dist`, so it does not load the checkout's `.env`. */
export function spawnServer(settings: ServerSettings) {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: BUILD_DIRECTORY,
    env: { ...process.env, ...settings },
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  /** Resolves with the exit code, which is null if a signal terminated the process. */
  async function waitForExit(): Promise<number | null> {
    await closed;
    return child.exitCode;
  }

  return {
    child,
    waitForExit,
    getOutput: () => output,
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return waitForExit();
    },
  };
}

/** Spawns the production build on `settings.PORT`, or on a free port, and resolves once it listens. */
export async function startServer(settings: ServerSettings) {
  const port = settings.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const server = spawnServer({ ...settings, PORT: port, PUBLIC_URL: url });

  await new Promise<void>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      if (server.getOutput().includes('Server listening')) resolve();
    });
    server.child.on('close', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening:\n${server.getOutput()}`)),
    );
  });
  return { ...server, url };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
