import { refuse, type Refusal } from './refusal';
import { sayCount } from './wording';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const CODE_LENGTH = 6;
export const CODE_TRIES = 5;
export const CODE_LIFE_MS = 5 * MINUTE;
export const RESEND_AFTER_MS = MINUTE;
export const LOCKOUT_MS = 15 * MINUTE;
/** How long each step of a sign-in may be left open. */
export const STEP_LIFE_MS = 30 * MINUTE;
export const IDLE_LIMIT_MS = 30 * MINUTE;
export const SESSION_LIFE_MS = 7 * DAY;
export const SEND_HISTORY_MS = DAY;

const SEND_CAPS = [
  { windowMs: SEND_HISTORY_MS, most: 40 },
  { windowMs: HOUR, most: 10 },
];

export const NO_SESSION = refuse('no_session', 'Your session has ended. Sign in again');
export const CODE_REQUIRED = refuse('code_required', 'Confirm it is you with a new code');

function minutesFrom(ms: number): string {
  return sayCount(Math.ceil(ms / MINUTE), 'minute');
}

export function checkLockout(lockedUntil: number | null, now: number): Refusal | null {
  if (lockedUntil === null || lockedUntil <= now) return null;
  return lockedOut(lockedUntil - now);
}

function lockedOut(forMs: number): Refusal {
  return refuse(
    'locked',
    `Too many wrong codes. Sign-in is locked for ${minutesFrom(forMs)}, or until your administrator lifts it`,
  );
}

/** Refuses a code that is `CODE_LIFE_MS` old or older. `sentAt` and `now` are epoch milliseconds. */
export function checkCodeExpiry(sentAt: number, now: number): Refusal | null {
  if (now - sentAt < CODE_LIFE_MS) return null;
  return refuse('code_expired', 'That code has expired. Ask for a new one', 'code');
}

export function wrongCode(wrongSoFar: number): Refusal {
  const left = CODE_TRIES - wrongSoFar;
  if (left <= 0) return lockedOut(LOCKOUT_MS);
  return refuse('wrong_code', `That code is not right. ${sayCount(left, 'try', 'tries')} left`, 'code');
}

/** `sentAt` holds the times of this person's codes, newest first. */
export function checkSendCaps(sentAt: readonly number[], now: number): Refusal | null {
  const waitMs = Math.max(...SEND_CAPS.map(({ windowMs, most }) => (sentAt[most - 1] ?? 0) + windowMs - now));
  if (waitMs <= 0) return null;
  return refuse('too_many', `Too many codes have been sent. Try again in ${minutesFrom(waitMs)}`);
}

export function checkResend(lastSentAt: number, now: number): Refusal | null {
  const waitMs = lastSentAt + RESEND_AFTER_MS - now;
  if (waitMs <= 0) return null;
  return refuse('too_many', `You can ask for a new code in ${Math.ceil(waitMs / 1000)} s`);
}

export function isIdleTooLong(lastUsedAt: number, now: number): boolean {
  return now - lastUsedAt >= IDLE_LIMIT_MS;
}
