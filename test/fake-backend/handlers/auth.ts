import { randomInt, randomUUID } from 'node:crypto';
import type { authRoutes, Challenge } from '@lanyard/core/api/auth';
import type { User } from '@lanyard/core/api/home';
import { maskPhone } from '@lanyard/core/rules/people';
import { enforce, found, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import {
  checkCodeExpiry,
  checkLockout,
  checkResend,
  checkSendCaps,
  CODE_LENGTH,
  CODE_TRIES,
  LOCKOUT_MS,
  RESEND_AFTER_MS,
  wrongCode,
} from '@lanyard/core/rules/sign-in';
import { CHALLENGE_ENDED } from '@lanyard/server/features/auth/challenges';
import { clearSessionCookie, setSessionCookie } from '@lanyard/server/platform/http/credentials';
import { SIGN_IN_FAILED } from '@lanyard/server/platform/identity';
import type { FakeHandlers, PublicContext } from '../context';
import { createSession, deleteSession } from '../sessions';
import type { CodeHistory, StoredChallenge } from '../store';

/** Throws `locked` while `user` is locked out. */
function loadCodeHistory({ store, nowMs }: PublicContext, user: User): CodeHistory {
  const history = store.codeHistoryByUserId.get(user.id) ?? {
    wrongCodeCount: 0,
    lockedUntilMs: null,
    sendTimesMs: [],
  };
  store.codeHistoryByUserId.set(user.id, history);
  enforce(checkLockout(history.lockedUntilMs, nowMs));
  return history;
}

function recordWrongCode(history: CodeHistory, nowMs: number): Refusal {
  history.wrongCodeCount += 1;
  const refusal = wrongCode(history.wrongCodeCount);
  if (history.wrongCodeCount === CODE_TRIES) {
    history.wrongCodeCount = 0;
    history.lockedUntilMs = nowMs + LOCKOUT_MS;
  }
  return refusal;
}

function loadChallenge({ store }: PublicContext, challengeId: string): StoredChallenge {
  const challenge = store.challenges.get(challengeId);
  if (!challenge) throw new Refused(CHALLENGE_ENDED);
  return challenge;
}

function toChallengeResponse({ id, user, sentAtMs }: StoredChallenge, nowMs: number): Challenge {
  const resendAtMs = sentAtMs + RESEND_AFTER_MS;
  return {
    challengeId: id,
    maskedPhone: maskPhone(found(user.phone)),
    resendAt: new Date(resendAtMs).toISOString(),
    resendInSeconds: Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
  };
}

function sendCode(
  context: PublicContext,
  { id, user, session }: Pick<StoredChallenge, 'id' | 'user' | 'session'>,
): Challenge {
  const { store, nowMs } = context;
  const { sendTimesMs } = loadCodeHistory(context, user);
  enforce(checkSendCaps(sendTimesMs, nowMs));
  sendTimesMs.unshift(nowMs);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const challenge = { id, user, session, code, sentAtMs: nowMs };
  store.challenges.set(id, challenge);
  context.sendSms(found(user.phone), `${code} is your Lanyard code.`);
  return toChallengeResponse(challenge, nowMs);
}

export const authHandlers: FakeHandlers<typeof authRoutes> = {
  startAttempt({ store, identity, company }) {
    const attemptId = randomUUID();
    const nonce = randomUUID();
    store.nonceByAttemptId.set(attemptId, nonce);
    return {
      attemptId,
      nonce,
      issuer: identity.issuer,
      clientId: identity.clientId,
      companyName: company.name,
    };
  },

  async proveWorkAccount(context, { body: { attemptId, idToken } }) {
    const { store, identity } = context;
    const { signInName, nonce } = await identity.verify(idToken);
    const user = store.users.find(({ email }) => email === signInName?.toLowerCase());
    if (!user || store.nonceByAttemptId.get(attemptId) !== nonce) throw new Refused(SIGN_IN_FAILED);
    store.nonceByAttemptId.delete(attemptId);
    return sendCode(context, { id: randomUUID(), user, session: null });
  },

  resendCode(context, { body }) {
    const challenge = loadChallenge(context, body.challengeId);
    enforce(checkResend(challenge.sentAtMs, context.nowMs));
    return sendCode(context, challenge);
  },

  confirmCode(context, { body }) {
    const { store, nowMs, reply } = context;
    const { id, user, session, code, sentAtMs } = loadChallenge(context, body.challengeId);
    const history = loadCodeHistory(context, user);
    enforce(checkCodeExpiry(sentAtMs, nowMs));
    if (body.code !== code) throw new Refused(recordWrongCode(history, nowMs));

    history.wrongCodeCount = 0;
    store.challenges.delete(id);
    if (session) deleteSession(store, session);
    const token = createSession(store, user, nowMs, session?.createdAtMs);
    if (!body.cookie) return { token, user };
    setSessionCookie(reply, token);
    return { token: null, user };
  },

  recheck(context) {
    const { store, user, session, nowMs } = context;
    session.needsCode = true;
    const unexpiredChallenge = [...store.challenges.values()].find(
      (challenge) => challenge.session === session && !checkCodeExpiry(challenge.sentAtMs, nowMs),
    );
    if (unexpiredChallenge) return toChallengeResponse(unexpiredChallenge, nowMs);
    return sendCode(context, { id: randomUUID(), user, session });
  },

  signOut({ store, session, reply }) {
    deleteSession(store, session);
    clearSessionCookie(reply);
    return {};
  },
};
