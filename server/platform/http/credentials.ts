import { API_PREFIX } from '@lanyard/core/api';
import type { Access } from '@lanyard/core/api/route';
import { hasRole } from '@lanyard/core/rules/people';
import { FORBIDDEN, refuse, Refused } from '@lanyard/core/rules/refusal';
import { CODE_REQUIRED, NO_SESSION, SESSION_LIFE_MS } from '@lanyard/core/rules/sign-in';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { resumeSession } from '../sessions';
import type { OpenCall, SessionCall } from './handlers';

export const SESSION_COOKIE = 'lanyard_session';
const COOKIE_OPTIONS = { httpOnly: true, secure: true, sameSite: 'strict', path: API_PREFIX } as const;

export function setSessionCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(SESSION_COOKIE, token, { ...COOKIE_OPTIONS, maxAge: SESSION_LIFE_MS / 1000 });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
}

/** A browser sends the cookie whoever asks it to, so a write must come from the app's own page. */
export function checkOrigin({ reply, publicUrl }: OpenCall): void {
  const { method, headers } = reply.request;
  if (method !== 'GET' && method !== 'HEAD' && headers.origin !== publicUrl) {
    throw new Refused(refuse('forbidden', `Open Lanyard at ${publicUrl} to do this`));
  }
}

export function credentialsOf({ headers, cookies }: FastifyRequest): {
  token?: string;
  fromBrowser: boolean;
} {
  const bearer = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
  return { token: bearer ?? cookies[SESSION_COOKIE], fromBrowser: !bearer };
}

export async function admit(call: OpenCall, access: Exclude<Access, 'anyone'>): Promise<SessionCall> {
  const { token, fromBrowser } = credentialsOf(call.reply.request);
  const session = token ? await resumeSession(call, token) : null;

  if (!session) throw new Refused(NO_SESSION);
  if (fromBrowser) checkOrigin(call);
  if (access !== 'any-session') {
    if (session.needsCode) throw new Refused(CODE_REQUIRED);
    if (!hasRole(session.user, ...access)) throw new Refused(FORBIDDEN);
  }
  return { user: session.user, sessionId: session.id, fromBrowser, ...call };
}
