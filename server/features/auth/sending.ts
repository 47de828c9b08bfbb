import { randomInt, randomUUID } from 'node:crypto';
import type { Challenge } from '@lanyard/core/api/auth';
import { enforce, refuse, Refused } from '@lanyard/core/rules/refusal';
import {
  checkResend,
  checkSendCaps,
  CODE_LENGTH,
  CODE_LIFE_MS,
  SEND_HISTORY_MS,
} from '@lanyard/core/rules/sign-in';
import { ago, inTransaction, type Call } from '../../platform/call';
import { deliver } from '../../platform/delivery';
import type { SessionCall } from '../../platform/http/handlers';
import { suspendSession } from '../../platform/sessions';
import { describeChallenge, hashCode, loadChallenge, lockForCode, type StoredChallenge } from './challenges';

const NO_PHONE = refuse('no_phone', 'No phone number is on file for you. Ask your administrator to add it');
const SMS_DOWN = refuse(
  'unavailable',
  'The text message could not be sent. Try again shortly, or tell IT support',
);

type Purpose = Pick<StoredChallenge, 'id' | 'userId' | 'sessionId' | 'authSubject'>;

/** Counts the send before it is made, so that no lock is held while the gateway takes its time. */
async function reserveSend(
  call: Call,
  { id, userId }: Purpose,
): Promise<{ sendId: string; phone: string; email: string }> {
  const { phone, email } = await lockForCode(call, userId);
  if (!phone) throw new Refused(NO_PHONE);

  const sends = await call.db
    .selectFrom('codeSends')
    .select(['challengeId', 'sentAt'])
    .where('userId', '=', userId)
    .where('sentAt', '>', ago(call, SEND_HISTORY_MS))
    .orderBy('sentAt', 'desc')
    .execute();
  const nowMs = Date.parse(call.now);
  const last = sends.find(({ challengeId }) => challengeId === id);
  if (last) enforce(checkResend(Date.parse(last.sentAt), nowMs));
  enforce(
    checkSendCaps(
      sends.map(({ sentAt }) => Date.parse(sentAt)),
      nowMs,
    ),
  );

  const sendId = randomUUID();
  await call.db
    .insertInto('codeSends')
    .values({ id: sendId, userId, challengeId: id, sentAt: call.now })
    .execute();
  return { sendId, phone, email };
}

export async function sendCode(call: Call, purpose: Purpose): Promise<Challenge> {
  const { sendId, phone, email } = await inTransaction(call, (inside) => reserveSend(inside, purpose));
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const text = `${code} is your Lanyard code. It works for ${CODE_LIFE_MS / 60_000} minutes. Never share it.`;
  try {
    await deliver(call, 'sms', () => call.sms.send(phone, text));
  } catch (error) {
    call.log.error({ err: error });
    await call.db.deleteFrom('codeSends').where('id', '=', sendId).execute();
    throw new Refused(SMS_DOWN);
  }

  const sent = { codeHash: hashCode(call, purpose.id, code), sentAt: call.now };
  const challenge = await call.db
    .insertInto('challenges')
    .values({ phone, email, createdAt: call.now, ...purpose, ...sent })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(sent))
    .returningAll()
    .executeTakeFirstOrThrow();
  return describeChallenge(call, challenge);
}

export async function resendCode(call: Call, challengeId: string): Promise<Challenge> {
  return sendCode(call, await loadChallenge(call, challengeId));
}

/** A code that still works is not sent again, so reopening the app on the code screen costs no SMS. */
export async function recheck(call: SessionCall): Promise<Challenge> {
  const { db, sessionId, user } = call;
  await suspendSession(call, sessionId);
  const live = await db
    .selectFrom('challenges')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('createdAt', '>', ago(call, CODE_LIFE_MS))
    .executeTakeFirst();
  if (live) return describeChallenge(call, live);
  return sendCode(call, { id: randomUUID(), userId: user.id, sessionId, authSubject: null });
}
