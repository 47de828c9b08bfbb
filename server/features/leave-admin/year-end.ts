import type { CarryOver, YearEndChange } from '@lanyard/core/api/leave-admin';
import { daysToCarry, type CarryState } from '@lanyard/core/rules/entitlements';
import { sayCount } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { audit, type Change } from '../audit/log';
import { planEntitlements, saveEntitlements } from './entitlements';
import { lockPeople } from './people';
import { loadLeaveType } from './types';

/** An entitlement that is already set for the next year, even to 0, is left as it is. */
export async function previewCopy(db: Database, year: number): Promise<YearEndChange[]> {
  const { rows } = await sql<YearEndChange>`
    select user_id, display_name, leave_type_id, name as leave_type_name, null as was, entitled_days as becomes
    from entitlements closing
    join users on users.id = user_id and active
    join leave_types on leave_types.id = leave_type_id
    where year = ${year} and not only_carried and not exists (
      select from entitlements
      where (user_id, year, leave_type_id) = (closing.user_id, ${year + 1}, closing.leave_type_id)
        and not only_carried
    )
    order by lower(display_name), user_id, lower(name)`.execute(db);
  return rows;
}

export async function copyEntitlements(call: StaffCall, year: number): Promise<number> {
  await lockPeople(call.db);
  const wanted = (await previewCopy(call.db, year)).map(({ userId, leaveTypeId, becomes }) => ({
    userId,
    leaveTypeId,
    year: year + 1,
    entitledDays: becomes,
  }));
  return saveEntitlements(call, await planEntitlements(call, wanted));
}

export async function previewCarryOver(
  db: Database,
  { year, leaveTypeId, capDays }: CarryOver,
): Promise<YearEndChange[]> {
  const { name: leaveTypeName } = await loadLeaveType(db, leaveTypeId);
  const { rows } = await sql<CarryState & { userId: string; displayName: string }>`
    select users.id as user_id, display_name, closing.left_days, closing.carried_out_days,
      opening.left_days as left_next_year
    from users,
      leave_balance(users.id, ${leaveTypeId}, ${year}) closing,
      leave_balance(users.id, ${leaveTypeId}, ${year + 1}) opening
    where active
    order by lower(display_name), users.id`.execute(db);
  return rows
    .map(({ userId, displayName, ...state }) => ({
      userId,
      displayName,
      leaveTypeId,
      leaveTypeName,
      was: state.carriedOutDays,
      becomes: daysToCarry(state, capDays),
    }))
    .filter(({ was, becomes }) => was !== becomes);
}

function carryChange(
  year: number,
  { userId, displayName, leaveTypeName, was, becomes }: YearEndChange,
): Change {
  const say = (days: number): string =>
    `${leaveTypeName} ${year}: ${sayCount(days, 'day')} carried into ${year + 1}`;
  return {
    subjectId: userId,
    subject: displayName,
    field: 'entitlement',
    was: was ? say(was) : null,
    became: say(becomes),
  };
}

export async function carryOver(call: StaffCall, asked: CarryOver): Promise<number> {
  const { year, leaveTypeId } = asked;
  await lockPeople(call.db);
  const changes = await previewCarryOver(call.db, asked);

  await sql`
    with carried (person, days) as (
      select * from unnest(
        ${changes.map(({ userId }) => userId)}::uuid[],
        ${changes.map(({ becomes }) => becomes)}::float8[]
      )
    ), closed as (
      update entitlements set carried_out_days = days
      from carried
      where (user_id, year, leave_type_id) = (person, ${year}, ${leaveTypeId})
    )
    insert into entitlements (user_id, year, leave_type_id, carried_in_days, only_carried)
    select person, ${year + 1}, ${leaveTypeId}, days, true from carried
    on conflict (user_id, year, leave_type_id) do update set carried_in_days = excluded.carried_in_days
  `.execute(call.db);
  await audit(
    call,
    changes.map((change) => carryChange(year, change)),
  );
  return changes.length;
}
