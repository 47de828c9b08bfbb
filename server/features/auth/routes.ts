import type { authRoutes } from '@lanyard/core/api/auth';
import { checkOrigin, clearSessionCookie, setSessionCookie } from '../../platform/http/credentials';
import type { Handlers } from '../../platform/http/handlers';
import { closeSession } from '../../platform/sessions';
import { confirmCode } from './confirming';
import { recheck, resendCode } from './sending';
import { proveWorkAccount, startAttempt } from './work-account';

export const authHandlers: Handlers<typeof authRoutes> = {
  startAttempt,
  recheck,
  proveWorkAccount: (call, { body }) => proveWorkAccount(call, body.attemptId, body.idToken),
  resendCode: (call, { body }) => resendCode(call, body.challengeId),

  async confirmCode(call, { body }) {
    if (body.cookie) checkOrigin(call);
    const { token, user } = await confirmCode(call, body.challengeId, body.code);
    if (!body.cookie) return { token, user };
    setSessionCookie(call.reply, token);
    return { token: null, user };
  },

  async signOut(call) {
    await closeSession(call, call.sessionId);
    clearSessionCookie(call.reply);
    return {};
  },
};
