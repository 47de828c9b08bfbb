import { randomUUID } from 'node:crypto';
import type { User } from '@lanyard/core/api/home';
import type { Access } from '@lanyard/core/api/route';
import { hasRole } from '@lanyard/core/rules/people';
import { FORBIDDEN, Refused } from '@lanyard/core/rules/refusal';
import { CODE_REQUIRED, isIdleTooLong, NO_SESSION, SESSION_LIFE_MS } from '@lanyard/core/rules/sign-in';
import { credentialsOf } from '@lanyard/server/platform/http/credentials';
import type { PublicContext, UserContext } from './context';
import type { Session, Store } from './store';

/** Returns the token. A renewed session passes its original `createdAtMs`, so that its lifetime is not extended. */
export function createSession(store: Store, user: User, nowMs: number, createdAtMs = nowMs): string {
  const token = randomUUID();
  store.sessionByToken.set(token, { token, user, needsCode: false, createdAtMs, lastUsedAtMs: nowMs });
  return token;
}

/** Also deletes the challenges that could renew `session`. */
export function deleteSession(store: Store, session: Session): void {
  store.sessionByToken.delete(session.token);
  for (const challenge of store.challenges.values()) {
    if (challenge.session === session) store.challenges.delete(challenge.id);
  }
}

export function authenticateRequest(context: PublicContext, access: Exclude<Access, 'anyone'>): UserContext {
  const { store, nowMs, reply } = context;
  const { token, fromBrowser } = credentialsOf(reply.request);
  const session = token ? store.sessionByToken.get(token) : undefined;
  if (!session || nowMs - session.createdAtMs >= SESSION_LIFE_MS) throw new Refused(NO_SESSION);

  if (isIdleTooLong(session.lastUsedAtMs, nowMs)) session.needsCode = true;
  session.lastUsedAtMs = nowMs;
  if (access !== 'any-session') {
    if (session.needsCode) throw new Refused(CODE_REQUIRED);
    if (!hasRole(session.user, ...access)) throw new Refused(FORBIDDEN);
  }
  return { ...context, session, user: session.user, fromBrowser };
}
