import { kindOf, type AnyRequest } from '@lanyard/core/rules/kinds';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Call } from '../../platform/call';
import { prepare, type Slots } from '../../platform/database/prepare';
import { reportingLines } from './reporting';

interface Decider {
  displayName: string;
  email: string;
}

/** The manager or acting manager who decides for `userId` on `today`. It has no row if nobody does. */
export function buildManagerQuery(
  userId: Expression<string>,
  today: Expression<string>,
): RawBuilder<Decider> {
  return sql`(
    select display_name, email from ${reportingLines(today)} join users on users.id = line.manager_id
    where line.user_id = ${userId}
  )`;
}

const selectManager = prepare((_, { userId, today }: Slots<{ userId: string; today: string }>) =>
  buildManagerQuery(userId, today),
);

const selectFinance = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where(sql<boolean>`active and 'finance' = any (roles)`)
    .where('id', '<>', userId),
);

/** Everyone who could decide this request today. */
export function decidersOf({ db, today }: Call, request: AnyRequest): Promise<Decider[]> {
  const { userId } = request;
  return kindOf(request).decider === 'finance'
    ? selectFinance(db, { userId })
    : selectManager(db, { userId, today });
}
