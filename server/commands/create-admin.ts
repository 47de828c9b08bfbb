import { parseArgs } from 'node:util';
import { personFields, type PersonFields } from '@lanyard/core/api/people';
import { dayOf } from '@lanyard/core/rules/calendar';
import { restoreAdmin } from '../features/people/actions';
import { BAD_PHONE, readPhone } from '../features/people/phone';
import { openDatabase } from '../platform/database/connection';
import { migrate } from '../platform/database/migrate';
import { databaseSettings, readSettings } from '../platform/settings';

const USAGE =
  'Usage: npm run create-admin -- --email name@example.com --name "Full Name" --phone "+1 201 555 0101"';

function fail(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

function readArguments(): PersonFields {
  try {
    const text = { type: 'string' } as const;
    const {
      email,
      name,
      phone = '',
    } = parseArgs({ options: { email: text, name: text, phone: text } }).values;
    const { data, error } = personFields.safeParse({ email, displayName: name });
    const faults =
      error?.issues.map(({ path, message }) => `--${path[0] === 'email' ? 'email' : 'name'}: ${message}`) ??
      [];
    if (!readPhone(phone)) faults.push(`--phone: ${BAD_PHONE.message}`);
    return data && faults.length === 0 ? { ...data, phone } : fail(...faults, USAGE);
  } catch (error) {
    return fail((error as Error).message, USAGE);
  }
}

const fields = readArguments();
const { DATABASE_URL } = readSettings(databaseSettings);
const pool = openDatabase(DATABASE_URL, 'UTC');

try {
  await migrate(DATABASE_URL);
  const now = new Date().toISOString();
  const admin = await pool
    .transaction()
    .execute((db) => restoreAdmin({ db, now, today: dayOf(now) }, fields));
  console.log(
    `${admin.displayName} is an administrator. Sign in as ${admin.email}; the code goes to ${admin.phone}.`,
  );
  await pool.destroy();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  fail(`The administrator could not be saved in the database that DATABASE_URL names: ${message || code}`);
}
