import type { RateLimitOptions } from '@fastify/rate-limit';
import type { Route } from '@lanyard/core/api/route';
import { credentialsOf } from './credentials';

/** For each step of signing in. It leaves room for a whole office behind one address at 08:00. */
export const SIGN_IN_STEPS_A_MINUTE = 1000;
const UPLOADS_A_MINUTE = 300;

/** Counted by each server process. The limits on codes are kept in the database, for each person. */
export function rateLimitOf({ method, access, upload }: Route): RateLimitOptions | false {
  const timeWindow = 60_000;
  if (upload)
    return {
      timeWindow,
      max: UPLOADS_A_MINUTE,
      keyGenerator: (request) => credentialsOf(request).token ?? request.ip,
    };
  return access === 'anyone' && method === 'POST' && { timeWindow, max: SIGN_IN_STEPS_A_MINUTE };
}
