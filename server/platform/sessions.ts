import { hash, randomBytes } from 'node:crypto';
import type { User } from '@lanyard/core/api/home';
import { isIdleTooLong, SESSION_LIFE_MS } from '@lanyard/core/rules/sign-in';
import type { Call } from './call';
import { prepare, type Slots } from './database/prepare';

export interface Session {
  id: string;
  user: User;
  needsCode: boolean;
}

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.email',
  'users.phone',
  'users.roles',
  'users.managerId',
  'users.bankLast4',
  'users.employeeNo',
  'users.createdAt',
] as const;

/** Use is written down no more often than this, so a session locks up to this much early and never late. */
const TOUCH_EVERY_MS = 10_000;

function hashOf(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Only the hash is stored, so a copy of the database signs nobody in. */
function newToken(): { token: string; tokenHash: Buffer } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashOf(token) };
}

export async function openSession({ db, now }: Pick<Call, 'db' | 'now'>, userId: string): Promise<string> {
  const { token, tokenHash } = newToken();
  await db.insertInto('sessions').values({ userId, tokenHash, createdAt: now, lastUsedAt: now }).execute();
  return token;
}

export async function suspendSession({ db }: Call, id: string): Promise<void> {
  await db.updateTable('sessions').set({ suspended: true }).where('id', '=', id).execute();
}

export async function renewSession({ db, now }: Call, id: string): Promise<string> {
  const { token, tokenHash } = newToken();
  await db
    .updateTable('sessions')
    .set({ tokenHash, suspended: false, lastUsedAt: now })
    .where('id', '=', id)
    .execute();
  return token;
}

export async function closeSession({ db }: Call, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

/** Ends every session of these people, and every sign-in that they have under way. */
export async function endSessions({ db }: Pick<Call, 'db'>, userIds: readonly string[]): Promise<void> {
  for (const table of ['challenges', 'sessions'] as const) {
    await db
      .deleteFrom(table)
      .where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds))))
      .execute();
  }
}

const selectSession = prepare((db, { tokenHash }: Slots<{ tokenHash: Buffer }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'sessions.createdAt as signedInAt', 'lastUsedAt', 'suspended'])
    .select(USER_COLUMNS)
    .where('tokenHash', '=', tokenHash)
    .where('users.active', 'is', true),
);

const touchSession = prepare((db, { id, now }: Slots<{ id: string; now: string }>) =>
  db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id),
);

/** Read from the database on every call, so an ended session or a lost role counts at once. */
export async function resumeSession({ db, now }: Call, token: string): Promise<Session | null> {
  const [row] = await selectSession(db, { tokenHash: hashOf(token) });
  if (!row) return null;

  const { sessionId: id, signedInAt, lastUsedAt, suspended, ...user } = row;
  const nowMs = Date.parse(now);
  if (nowMs - Date.parse(signedInAt) >= SESSION_LIFE_MS) return null;

  const needsCode = suspended || isIdleTooLong(Date.parse(lastUsedAt), nowMs);
  if (!needsCode && nowMs - Date.parse(lastUsedAt) >= TOUCH_EVERY_MS) await touchSession(db, { id, now });
  return { id, user, needsCode };
}
