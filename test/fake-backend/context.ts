import type { Company, User } from '@lanyard/core/api/home';
import type { Answered, Received, Route } from '@lanyard/core/api/route';
import type { Day, Instant } from '@lanyard/core/rules/calendar';
import type { Download, Upload } from '@lanyard/server/platform/http/handlers';
import type { IdentityProvider } from '@lanyard/server/platform/identity';
import type { FastifyReply } from 'fastify';
import type { Session, Store } from './store';

export interface FakeServices {
  store: Store;
  company: Company;
  identity: IdentityProvider;
  clock(): number;
  sendSms(to: string, text: string): void;
}

/** One HTTP request, before authentication. The clock is read once for it. */
export interface PublicContext extends FakeServices {
  nowMs: number;
  now: Instant;
  today: Day;
  reply: FastifyReply;
}

export interface UserContext extends PublicContext {
  user: User;
  session: Session;
  fromBrowser: boolean;
}

/** One handler for each route in `Table`, so a new route or a changed field there is a type error here. */
export type FakeHandlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (
    context: Table[Name]['access'] extends 'anyone' ? PublicContext : UserContext,
    input: Received<Table[Name], Upload>,
  ) => Answered<Table[Name], Download> | Promise<Answered<Table[Name], Download>>;
};
