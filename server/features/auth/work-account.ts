import { randomBytes, randomUUID } from 'node:crypto';
import type { Attempt, Challenge } from '@lanyard/core/api/auth';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { STEP_LIFE_MS } from '@lanyard/core/rules/sign-in';
import { ago, type Call } from '../../platform/call';
import { SIGN_IN_FAILED, type WorkAccount } from '../../platform/identity';
import { sendCode } from './sending';

const NOT_REGISTERED = refuse(
  'not_registered',
  'This work account has no access to Lanyard. Ask your administrator or IT support',
);

export async function startAttempt({ db, now, identity, company }: Call): Promise<Attempt> {
  const attempt = await db
    .insertInto('signInAttempts')
    .values({ nonce: randomBytes(24).toString('base64url'), createdAt: now })
    .returning(['id as attemptId', 'nonce'])
    .executeTakeFirstOrThrow();
  return { ...attempt, issuer: identity.issuer, clientId: identity.clientId, companyName: company.name };
}

export async function proveWorkAccount(call: Call, attemptId: string, idToken: string): Promise<Challenge> {
  const account = await call.identity.verify(idToken);
  await spendAttempt(call, attemptId, account.nonce);
  const userId = await userOf(call, account);
  return sendCode(call, { id: randomUUID(), userId, sessionId: null, authSubject: account.subject });
}

async function spendAttempt(call: Call, attemptId: string, nonce: string): Promise<void> {
  const spent = await call.db
    .deleteFrom('signInAttempts')
    .where('id', '=', attemptId)
    .where('nonce', '=', nonce)
    .where('createdAt', '>', ago(call, STEP_LIFE_MS))
    .returning('id')
    .executeTakeFirst();
  if (!spent) throw new Refused(SIGN_IN_FAILED);
}

/** A sign-in name can pass to someone else, so it only ever finds a user who is not linked yet. */
async function userOf({ db }: Call, { subject, signInName, isGuest }: WorkAccount): Promise<string> {
  const users = db.selectFrom('users').select(['id', 'active']);
  let user = await users.where('authSubject', '=', subject).executeTakeFirst();
  if (!user && signInName && !isGuest) {
    user = await users
      .where('authSubject', 'is', null)
      .where('email', '=', signInName.toLowerCase())
      .executeTakeFirst();
  }
  if (!user?.active) throw new Refused(NOT_REGISTERED);
  return user.id;
}
