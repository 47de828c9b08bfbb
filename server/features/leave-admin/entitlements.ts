import type { LeaveBalance } from '@lanyard/core/api/leave';
import type { Grant } from '@lanyard/core/api/leave-admin';
import { checkEntitlement } from '@lanyard/core/rules/entitlements';
import { enforce, NOT_FOUND, type Refusal } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { Call, StaffCall } from '../../platform/call';
import { audit, type Change } from '../audit/log';
import { lockPeople } from './people';

interface Key {
  userId: string;
  leaveTypeId: string;
  year: number;
}

interface Days {
  entitledDays: number;
  /** Taken before the company used Lanyard, and kept apart from the days approved here. */
  takenBeforeDays: number;
}

/** A figure that is left out stays as it is. */
export type EntitlementWanted = Key & Partial<Days>;

interface Named extends Key {
  personName: string;
  typeName: string;
}

export interface EntitlementPlan extends Named {
  was: Days | null;
  becomes: Days;
  isChange: boolean;
  refusal: Refusal | null;
}

type Held = Named & Omit<LeaveBalance, 'name' | 'paid'> & Pick<Days, 'takenBeforeDays'>;

function planOf(held: Held, wanted: Partial<Days> = {}): EntitlementPlan {
  const { userId, leaveTypeId, year, personName, typeName, grantedDays, takenBeforeDays } = held;
  const was = grantedDays === null ? null : { entitledDays: grantedDays, takenBeforeDays };
  const becomes = {
    entitledDays: wanted.entitledDays ?? grantedDays ?? 0,
    takenBeforeDays: wanted.takenBeforeDays ?? takenBeforeDays,
  };
  const isChange =
    (wanted.entitledDays ?? grantedDays) !== grantedDays || becomes.takenBeforeDays !== takenBeforeDays;
  const usedDays = held.usedDays - takenBeforeDays + becomes.takenBeforeDays;
  const refusal = checkEntitlement(becomes.entitledDays, personName, { ...held, usedDays });
  return { userId, leaveTypeId, year, personName, typeName, was, becomes, isChange, refusal };
}

/** Locks the people and says, in the order given, what each entitlement would become or why it cannot. */
export async function planEntitlements(
  { db }: Call,
  wanted: readonly EntitlementWanted[],
): Promise<EntitlementPlan[]> {
  await lockPeople(db, [...new Set(wanted.map(({ userId }) => userId))]);
  const { rows } = await sql<Held>`
    select user_id, leave_type_id, year, display_name as person_name, name as type_name, balance.*
    from unnest(
      ${wanted.map(({ userId }) => userId)}::uuid[],
      ${wanted.map(({ leaveTypeId }) => leaveTypeId)}::uuid[],
      ${wanted.map(({ year }) => year)}::integer[]
    ) with ordinality as wanted (user_id, leave_type_id, year, place)
    join users on users.id = user_id
    join leave_types on leave_types.id = leave_type_id
    cross join leave_balance(user_id, leave_type_id, year) balance
    order by place`.execute(db);
  enforce(rows.length === wanted.length ? null : NOT_FOUND);
  return rows.map((held, index) => planOf(held, wanted[index]));
}

function changeOf({ userId, personName, typeName, year, was, becomes }: EntitlementPlan): Change {
  const say = ({ entitledDays, takenBeforeDays }: Days): string =>
    `${typeName} ${year}: ${sayCount(entitledDays, 'day')}${takenBeforeDays ? `, ${takenBeforeDays} already taken` : ''}`;
  return {
    subjectId: userId,
    subject: personName,
    field: 'entitlement',
    was: was && say(was),
    became: say(becomes),
  };
}

/** Saves plans that were made in this transaction, all or none, and says how many changed anything. */
export async function saveEntitlements(call: StaffCall, plans: readonly EntitlementPlan[]): Promise<number> {
  for (const { refusal } of plans) enforce(refusal);
  const lastOfEach = new Map(plans.map((plan) => [`${plan.userId} ${plan.leaveTypeId} ${plan.year}`, plan]));
  const changed = [...lastOfEach.values()].filter(({ isChange }) => isChange);

  await sql`
    insert into entitlements (user_id, leave_type_id, year, entitled_days, taken_before_days)
    select * from unnest(
      ${changed.map(({ userId }) => userId)}::uuid[],
      ${changed.map(({ leaveTypeId }) => leaveTypeId)}::uuid[],
      ${changed.map(({ year }) => year)}::integer[],
      ${changed.map(({ becomes }) => becomes.entitledDays)}::float8[],
      ${changed.map(({ becomes }) => becomes.takenBeforeDays)}::float8[]
    )
    on conflict (user_id, year, leave_type_id) do update
    set entitled_days = excluded.entitled_days, taken_before_days = excluded.taken_before_days, only_carried = false
  `.execute(call.db);
  await audit(call, changed.map(changeOf));
  return changed.length;
}

export async function setEntitlements(call: StaffCall, { userIds, ...entitlement }: Grant): Promise<number> {
  const people = userIds ?? (await lockPeople(call.db));
  const wanted = people.map((userId) => ({ ...entitlement, userId }));
  return saveEntitlements(call, await planEntitlements(call, wanted));
}
