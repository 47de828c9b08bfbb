import { readdir } from 'node:fs/promises';
import { scratchDatabase } from '@lanyard/dev/server/databases';
import { openPool } from '@lanyard/server/platform/database/connection';
import { expect, onTestFinished } from 'vitest';
import { test } from '../server/fixtures';
import { buildSettings, spawnServer, startServer } from '../server/process';

/** Runs the server until it exits, and returns its exit code and the names of the settings that it reported. */
async function runUntilExit(settings) {
  const server = spawnServer(settings);
  onTestFinished(() => server.stop());
  const exitCode = await server.waitForExit();
  return {
    exitCode,
    settingNames: server
      .getOutput()
      .match(/(?<=^ {2})[A-Z_]+/gm)
      .sort(),
  };
}

test('invalid settings stop the server, which names every one', async ({ company }) => {
  const invalidSettings = {
    PUBLIC_URL: 'http://staff.example.com',
    SECRET_KEY: 'short',
    COMPANY_NAME: '',
    COMPANY_TIME_ZONE: 'Asia/Nowhere',
    COMPANY_CURRENCY: 'dollars',
    ENTRA_TENANT_ID: 'common',
    SMS_URL: 'gateway',
    SMS_FIELDS: '{from: me}',
    MEDIA_DIR: 'main.js/photos',
    TLS_CERT_FILE: 'missing.pem',
    TLS_KEY_FILE: '',
  };

  const result = await runUntilExit({ ...buildSettings(company), ...invalidSettings });

  expect(result).toEqual({ exitCode: 1, settingNames: Object.keys(invalidSettings).sort() });
});

test('a missing database stops the server, which names DATABASE_URL', async ({ company }) => {
  const database = await scratchDatabase();
  await database.drop();

  const result = await runUntilExit({ ...buildSettings(company), DATABASE_URL: database.url });

  expect(result).toEqual({ exitCode: 1, settingNames: ['DATABASE_URL'] });
});

test('a port that is in use stops the server', async ({ company }) => {
  const server = spawnServer({ ...buildSettings(company), PORT: new URL(company.url).port });
  onTestFinished(() => server.stop());

  expect(await server.waitForExit()).toBe(1);
  expect(server.getOutput()).toContain('EADDRINUSE');
});

test('two servers migrate one empty database concurrently', async ({ company }) => {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  const settings = { ...buildSettings(company), DATABASE_URL: database.url };

  const startAndStop = async () => (await startServer(settings)).stop();
  await Promise.all([startAndStop(), startAndStop()]);

  const pool = openPool(database.url);
  onTestFinished(() => pool.end());
  const { rows } = await pool.query('select name from kysely_migration order by name');
  expect(rows.map(({ name }) => name)).toEqual(await readdir('server/platform/database/migrations'));
});
