import type { z } from 'zod';
import type { Fact, RequestBase } from '../../api/request-base';
import type { Day } from '../calendar';
import type { Fix } from '../geofence';
import type { Refusal } from '../refusal';

/** What a list row, a mail subject and the Approve button say of a request. Never confidential. */
export interface Summary {
  title: string;
  /** The day or days that the request is about, in words. */
  when: string;
  /** The amount, days or hours, in words. */
  figure: string;
}

/** How one kind of request describes itself to the approval mechanism. */
export interface Kind<Request extends RequestBase> {
  schema: z.ZodType<Request>;
  /** As it heads a screen, and as it names a filter. */
  name: string;
  plural: string;
  summary(request: Request, currency: string): Summary;
  /** The requester's own words, for a list row. A kind whose text is confidential has none. */
  getNote?(request: Request): string;
  facts(request: Request, currency: string): Fact[];
  /** Where it was filed, for the map pin. */
  pin?(request: Request): Fix | null;
  /** A manager approves. Finance decides by paying. */
  decider: 'manager' | 'finance';
  /** Goes to the top of the inbox. */
  urgent?: boolean;
  /** Finance sees it once it is approved, and with `pays` also pays it out. */
  onceApproved?: 'finance-sees' | 'finance-pays';
  /** Makes the kind confidential: the request as it is shown to those with no need to read it. */
  conceal?(request: Request): Request;
  /** How its owner takes it back. */
  takeBack?: {
    label: string;
    to: 'draft' | 'cancelled';
    check(request: Request, today: Day): Refusal | null;
  };
}
