import { kindOf, type AnyRequest } from '@lanyard/core/rules/kinds';
import { sql } from 'kysely';
import type { Call } from '../../platform/call';
import { prepare, type Slots } from '../../platform/database/prepare';
import { reportingLines } from './reporting';

interface Decider {
  displayName: string;
  email: string;
}

const selectManager = prepare((db, { userId, today }: Slots<{ userId: string; today: string }>) =>
  db
    .selectFrom(reportingLines(today))
    .innerJoin('users', 'users.id', 'line.managerId')
    .select(['displayName', 'email'])
    .where('line.userId', '=', userId),
);

const selectFinance = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where(sql<boolean>`active and 'finance' = any (roles)`)
    .where('id', '<>', userId),
);

/** The one who decides for this person today, if anyone does. */
export function managerOf({ db, today }: Call, userId: string): Promise<Decider[]> {
  return selectManager(db, { userId, today });
}

/** Everyone who could decide this request today. */
export function decidersOf(call: Call, request: AnyRequest): Promise<Decider[]> {
  const { userId } = request;
  return kindOf(request).decider === 'finance' ? selectFinance(call.db, { userId }) : managerOf(call, userId);
}
