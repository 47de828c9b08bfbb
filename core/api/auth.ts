import { z } from 'zod';
import { CODE_LENGTH } from '../rules/sign-in';
import { boundedString, flag, id, instant, nothing } from './fields';
import { user } from './home';
import { defineRoutes } from './route';

const attempt = z.object({
  attemptId: id,
  nonce: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  companyName: z.string(),
});
export type Attempt = z.output<typeof attempt>;

const challenge = z.object({
  challengeId: id,
  maskedPhone: z.string(),
  resendAt: instant,
  /** The same moment for a phone whose clock is wrong. */
  resendInSeconds: z.int(),
});
export type Challenge = z.output<typeof challenge>;

const CODE_SHAPE = `Enter the ${CODE_LENGTH} digits from the text message`;

export const smsCode = boundedString(100, CODE_SHAPE)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_SHAPE);

const NO_TOKEN = 'Send the ID token from the work account';

export const authRoutes = defineRoutes({
  startAttempt: {
    method: 'POST',
    path: '/auth/attempts',
    summary: 'Begin a sign-in: where to go, and a single-use nonce',
    access: 'anyone',
    answer: attempt,
  },
  proveWorkAccount: {
    method: 'POST',
    path: '/auth/work-account',
    summary: 'Hand in the ID token, and be sent a code',
    access: 'anyone',
    body: z.object({ attemptId: id, idToken: z.string(NO_TOKEN).min(1, NO_TOKEN).max(32_000, NO_TOKEN) }),
    answer: challenge,
  },
  confirmCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Hand in the code for a session token. With `cookie`, the token goes only into a cookie',
    access: 'anyone',
    body: z.object({ challengeId: id, code: smsCode, cookie: flag.default(false) }),
    answer: z.object({ token: z.string().nullable(), user }),
  },
  resendCode: {
    method: 'POST',
    path: '/auth/code/resend',
    summary: 'Send a new code',
    access: 'anyone',
    body: z.object({ challengeId: id }),
    answer: challenge,
  },
  recheck: {
    method: 'POST',
    path: '/auth/recheck',
    summary: 'Suspend this session until a new code passes',
    access: 'any-session',
    answer: challenge,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'any-session',
    answer: nothing,
  },
});
