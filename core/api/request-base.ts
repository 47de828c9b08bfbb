import { z } from 'zod';
import { STATUSES } from '../rules/statuses';
import { id, instant, money } from './fields';

/** What every kind of request has. A kind extends it with its `targetType` and its own fields. */
export const requestBase = z.object({
  id,
  userId: id,
  status: z.enum(STATUSES),
  version: z.int(),
  amount: money.nullable(),
  photoIds: z.array(id),
  createdAt: instant,
  submittedAt: instant.nullable(),
  decidedAt: instant.nullable(),
  paidAt: instant.nullable(),
  paymentRunId: id.nullable(),
});
export type RequestBase = z.output<typeof requestBase>;

/** One line of a request's detail screen, in words. The topic chooses its icon. */
export const fact = z.object({
  topic: z.enum(['money', 'type', 'date', 'time', 'count', 'note', 'place', 'person', 'bank']),
  label: z.string(),
  value: z.string(),
});
export type Fact = z.output<typeof fact>;
