import { TZDate } from '@date-fns/tz';
import type { Company, User } from '@lanyard/core/api/home';
import { dayOf, type Day, type Instant } from '@lanyard/core/rules/calendar';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/connection';
import type { IdentityProvider } from './identity';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media';
import type { SmsSender } from './sms';

/** All that the server is built from. An entry point chooses each one and hands them in. */
export interface Services {
  company: Company;
  /** The origin that people open, with no slash at its end. */
  publicUrl: string;
  secretKey: string;
  clock: () => number;
  log: FastifyBaseLogger;
  db: Database;
  identity: IdentityProvider;
  sms: SmsSender;
  mailer: Mailer;
  media: MediaStore;
}

/** One request or job. The clock is read once, so all that it writes bears the same time. */
export interface Call extends Services {
  now: Instant;
  today: Day;
}

export interface StaffCall extends Call {
  user: User;
  fromBrowser: boolean;
}

const MINUTE_MS = 60_000;
let cachedMinute = { startMs: NaN, timeZone: '', instant: '' };

export function instantAt(ms: number, { timeZone }: Company): Instant {
  // Looking up the zone's offset takes about 30 µs, so it is done once for all calls in the same minute.
  const startMs = Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  if (cachedMinute.startMs !== startMs || cachedMinute.timeZone !== timeZone) {
    cachedMinute = { startMs, timeZone, instant: new TZDate(startMs, timeZone).toISOString() };
  }
  const seconds = ((ms - startMs) / 1000).toFixed(3).padStart(6, '0');
  return cachedMinute.instant.replace('00.000', seconds);
}

export function beginCall(services: Services): Call {
  const now = instantAt(services.clock(), services.company);
  // On Node 20, adding properties after a spread creates a hidden class for each object, which is slow.
  return Object.assign({}, services, { now, today: dayOf(now) });
}

/** Runs `work` with the same call, whose `db` is then one transaction. */
export function inTransaction<C extends Call, Result>(
  call: C,
  work: (call: C) => Promise<Result>,
): Promise<Result> {
  return call.db.transaction().execute((db) => work({ ...call, db }));
}

export function ago({ now, company }: Call, ms: number): Instant {
  return instantAt(Date.parse(now) - ms, company);
}
