import type { Checklist, StrandedRequest } from '@lanyard/core/api/checklist';
import type { Day } from '@lanyard/core/rules/calendar';
import { typesWhere } from '@lanyard/core/rules/kinds';
import { toCents } from '@lanyard/core/rules/money';
import { NEEDS } from '@lanyard/core/rules/people';
import { NEEDED_LIMITS } from '@lanyard/core/rules/policy';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Call } from '../../platform/call';
import type { NewestFirst } from '../../platform/database/paging';
import { lacks } from '../people/queries';
import { loadPolicy } from '../policy/queries';

/** Pending requests that nobody can decide today. */
function stranded(today: Day): AliasedRawBuilder<StrandedRequest, 'stranded'> {
  return sql<StrandedRequest>`(
    select target_type, requests.id as target_id, user_id, display_name as requester_name, submitted_at
    from requests join users on users.id = user_id
    where status = 'pending' and case
      when target_type = any (${typesWhere(({ decider }) => decider === 'finance')}) then not exists (
        select from users payer where payer.active and 'finance' = any (payer.roles) and payer.id <> user_id
      )
      else user_id not in (select line.user_id from reporting_lines(${today}::date) line)
    end
  )`.as('stranded');
}

export function selectStranded(
  { db, today }: Call,
  { beforeAt, beforeId, rows }: NewestFirst,
): Promise<StrandedRequest[]> {
  return db
    .selectFrom(stranded(today))
    .selectAll()
    .where(sql<boolean>`(submitted_at, target_id) < (${beforeAt}, ${beforeId})`)
    .orderBy(sql`submitted_at desc, target_id desc`)
    .limit(rows)
    .execute();
}

export async function loadChecklist({ db, today }: Call): Promise<Checklist> {
  const counts = db
    .selectFrom('users')
    .select(NEEDS.map((need) => sql<number>`count(*) filter (where ${lacks(need, today)})`.as(need)))
    .select([
      sql<number>`count(*) filter (where 'finance' = any (roles))`.as('inFinance'),
      sql<number>`(select count(*) from sites where sites.active)`.as('activeSites'),
      sql<number>`(select count(*) from ${stranded(today)})`.as('requestsWithoutApprover'),
    ])
    .where('active', 'is', true);
  const [{ inFinance, activeSites, requestsWithoutApprover, ...peopleWithout }, policy, deliveryFaults] =
    await Promise.all([
      counts.executeTakeFirstOrThrow(),
      loadPolicy(db),
      db.selectFrom('deliveryFaults').select(['channel', 'reason', 'at']).orderBy('channel').execute(),
    ]);
  const unsetLimits = NEEDED_LIMITS.filter((limit) => toCents(policy[limit]) === 0);
  return { unsetLimits, peopleWithout, activeSites, requestsWithoutApprover, inFinance, deliveryFaults };
}
