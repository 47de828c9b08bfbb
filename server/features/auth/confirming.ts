import { timingSafeEqual } from 'node:crypto';
import type { User } from '@lanyard/core/api/home';
import { Refused, type Refusal } from '@lanyard/core/rules/refusal';
import { checkCodeExpiry, CODE_TRIES, LOCKOUT_MS, wrongCode } from '@lanyard/core/rules/sign-in';
import { instantAt, inTransaction, type Call } from '../../platform/call';
import { openSession, renewSession, USER_COLUMNS } from '../../platform/sessions';
import { audit } from '../audit/log';
import { CHALLENGE_ENDED, hashCode, loadChallenge, lockForCode, type StoredChallenge } from './challenges';

interface Admission {
  token: string;
  user: User;
}

export async function confirmCode(call: Call, challengeId: string, code: string): Promise<Admission> {
  // A wrong code is refused only after its transaction, which has to commit for the try to count.
  const outcome = await inTransaction(call, (inside) => tryCode(inside, challengeId, code));
  if ('token' in outcome) return outcome;
  throw new Refused(outcome);
}

async function tryCode(call: Call, challengeId: string, code: string): Promise<Admission | Refusal> {
  const user = await lockForCode(call, (await loadChallenge(call, challengeId)).userId);
  // Read again under the lock: a guess that held it first may have spent the code.
  const challenge = await loadChallenge(call, challengeId);

  const isOtherAccount =
    !!user.authSubject && !!challenge.authSubject && user.authSubject !== challenge.authSubject;
  if (isOtherAccount || user.phone !== challenge.phone || user.email !== challenge.email)
    return CHALLENGE_ENDED;
  const expiryRefusal = checkCodeExpiry(Date.parse(challenge.sentAt), Date.parse(call.now));
  if (expiryRefusal) return expiryRefusal;

  const isRight = timingSafeEqual(challenge.codeHash, hashCode(call, challengeId, code));
  if (!isRight) return countWrongCode(call, user.id, user.wrongCodes + 1);

  const admission = await admit(call, challenge);
  if (challenge.authSubject && !user.authSubject) await auditAccountLink(call, admission.user);
  return admission;
}

/** Records the link that the first sign-in creates, with `user` as the actor. */
function auditAccountLink(call: Call, user: User): Promise<void> {
  return audit({ ...call, user }, [
    { subjectId: user.id, subject: user.displayName, field: 'link', was: null, became: 'Linked' },
  ]);
}

async function countWrongCode(
  { db, now, company }: Call,
  userId: string,
  wrongCodes: number,
): Promise<Refusal> {
  const lockout = { wrongCodes: 0, lockedUntil: instantAt(Date.parse(now) + LOCKOUT_MS, company) };
  await db
    .updateTable('users')
    .set(wrongCodes < CODE_TRIES ? { wrongCodes } : lockout)
    .where('id', '=', userId)
    .execute();
  return wrongCode(wrongCodes);
}

async function admit(
  call: Call,
  { id, userId, sessionId, authSubject }: StoredChallenge,
): Promise<Admission> {
  await call.db.deleteFrom('challenges').where('id', '=', id).execute();
  const user = await call.db
    .updateTable('users')
    .set({ wrongCodes: 0, authSubject: authSubject ?? undefined })
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  return { user, token: await (sessionId ? renewSession(call, sessionId) : openSession(call, userId)) };
}
