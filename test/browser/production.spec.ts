import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Person } from '../server/company';
import { buildSettings, startServer, type ServerProcess } from '../server/process';
import { BROWSER_BUILD, expect, test as base } from './fixtures';
import { signInThroughScreens } from './flows';
import { phoneOn, type Phone } from './phone';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

interface Fixtures {
  server: ServerProcess;
  /** Opens `path` on `server` in a new browser context, and signs in as `user`. */
  signInAt: (path: string, user: Person) => Promise<Phone>;
}

const test = base.extend<Fixtures>({
  server: async ({ company }, provide) => {
    const server = await startServer(buildSettings(company));
    await provide(server);
    await server.stop();
  },
  signInAt: async ({ browser, company, server }, provide) => {
    const contexts = [];
    await provide(async (path, user) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = phoneOn(await context.newPage(), { ...company, url: server.url });
      await phone.open(path);
      await signInThroughScreens(phone, company, user);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

// The production server reads the system clock, so the fixtures must not use a fixed one.
test.use({ options: { now: undefined } });

test('the production build serves a claim from sign-in to payment, configured by settings alone', async ({
  company,
  team,
  signInAt,
}) => {
  await company.addSite();
  const staff = await signInAt('/clock', team.staff);
  await staff.tap('Clock in');
  await staff.sees(/^Clocked in at/);

  await staff.open('/claims/new');
  await staff.addPhotos();
  await staff.type('Amount', '120');
  await staff.tap('Submit');
  await staff.sees('Claim submitted');

  const manager = await signInAt('/approvals', team.manager);
  await manager.tap(/Site Worker/);
  await manager.tap('Approve SGD 120.00');
  await manager.sees('Nothing to decide');

  await staff.open('/wallet/withdraw');
  await staff.tap('Use the whole balance');
  await staff.tap('Continue');
  await staff.tap('Withdraw');
  await staff.sees('SGD 120.00 requested');

  const finance = await signInAt('/approvals', team.finance);
  await finance.tap(/Site Worker/);
  await finance.tap('Mark SGD 120.00 paid');
  await finance.tap('Mark paid');
  await finance.sees('Nothing to decide');

  await expect
    .poll(() => company.mailTo(team.staff).map(({ subject }) => subject))
    .toContain('Withdrawal paid: SGD 120.00');
});

test('the production server sends security headers with the app’s page', async ({ server }) => {
  const response = await fetch(`${server.url}/claims`, { headers: { accept: 'text/html' } });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

/** Concatenates every JavaScript file under `directory`. */
async function readBundles(directory: string) {
  const fileNames = await readdir(directory, { recursive: true });
  const scriptPaths = fileNames.filter((name) => name.endsWith('.js')).map((name) => join(directory, name));
  const scripts = await Promise.all(scriptPaths.map((path) => readFile(path, 'utf8')));
  return scripts.join('\n');
}

test('the server bundle contains no workspace but server and core', async () => {
  const bundle = await readBundles(join(REPOSITORY_ROOT, 'server/dist'));
  // esbuild precedes each module with a comment that holds its path relative to server/.
  const otherWorkspaces = [...bundle.matchAll(/^\/\/ \.\.\/([^/]+)\//gm)].map(([, workspace]) => workspace);
  expect(new Set(otherWorkspaces)).toEqual(new Set(['core']));
});

/** Metro's production bundle has no module paths, so each module is identified by one of its string literals. */
const MARKER_BY_MODULE = {
  'mobile/services/work-account.ts': 'Microsoft did not accept this sign-in',
  'dev/app/StandInBar.tsx': 'Development: inbox',
  'dev/server/demo/receipt.ts': 'Sample receipt',
  'dev/server/stand-ins/identity-provider.ts': 'Test logins',
  'test/server/company.ts': 'Example Works',
};

test('the browser bundle contains the real sign-in and no module of dev/ or test/', async () => {
  const bundle = await readBundles(BROWSER_BUILD);
  const bundledModules = [];
  for (const [modulePath, marker] of Object.entries(MARKER_BY_MODULE)) {
    expect(await readFile(join(REPOSITORY_ROOT, modulePath), 'utf8')).toContain(marker);
    if (bundle.includes(marker)) bundledModules.push(modulePath);
  }
  expect(bundledModules).toEqual(['mobile/services/work-account.ts']);
});
