import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run create-admin` as an operator does. Rejects if the exit code is not 0. */
export function runCreateAdmin(databaseUrl: string, args: string[]) {
  return promisify(execFile)('npm', ['run', '-s', 'create-admin', '--', ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
