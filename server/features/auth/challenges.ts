import { createHmac } from 'node:crypto';
import type { Challenge } from '@lanyard/core/api/auth';
import { maskPhone } from '@lanyard/core/rules/people';
import { enforce, refuse, Refused } from '@lanyard/core/rules/refusal';
import { checkLockout, RESEND_AFTER_MS, STEP_LIFE_MS } from '@lanyard/core/rules/sign-in';
import type { Selectable } from 'kysely';
import { ago, type Call } from '../../platform/call';
import type { Challenges, Users } from '../../platform/database/tables';

export type StoredChallenge = Selectable<Challenges>;

export const CHALLENGE_ENDED = refuse('challenge_ended', 'This sign-in has run out. Start again');

/** Keyed, since a plain hash of six digits could be reversed from a copy of the database. */
export function hashCode({ secretKey }: Call, challengeId: string, code: string): Buffer {
  return createHmac('sha256', secretKey).update(`${challengeId} ${code}`).digest();
}

export async function loadChallenge(call: Call, id: string): Promise<StoredChallenge> {
  const challenge = await call.db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .where('createdAt', '>', ago(call, STEP_LIFE_MS))
    .executeTakeFirst();
  if (!challenge) throw new Refused(CHALLENGE_ENDED);
  return challenge;
}

/** Makes one person's sends and guesses run in turn, and refuses both while they are locked out. */
export async function lockForCode({ db, now }: Call, userId: string): Promise<Selectable<Users>> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user?.active) throw new Refused(CHALLENGE_ENDED);
  enforce(checkLockout(user.lockedUntil === null ? null : Date.parse(user.lockedUntil), Date.parse(now)));
  return user;
}

export function describeChallenge({ now }: Call, { id, phone, sentAt }: StoredChallenge): Challenge {
  const resendAt = Date.parse(sentAt) + RESEND_AFTER_MS;
  return {
    challengeId: id,
    maskedPhone: maskPhone(phone),
    resendAt: new Date(resendAt).toISOString(),
    resendInSeconds: Math.max(0, Math.ceil((resendAt - Date.parse(now)) / 1000)),
  };
}
