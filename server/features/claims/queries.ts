import type { Claim, ClaimDraft } from '@lanyard/core/api/claims';
import type { Money } from '@lanyard/core/rules/money';
import { sql } from 'kysely';
import { prepare, prepareCommand, type Slots } from '../../platform/database/prepare';

interface DraftRow extends ClaimDraft {
  id: string;
  userId: string;
  currency: string;
  now: string;
}

/** Adds the draft or replaces its fields. Leaves alone an id that is not a draft claim of that person. */
export const upsertDraft = prepareCommand(
  (_, draft: Slots<DraftRow>) => sql`
    with request as (
      insert into requests (id, target_type, user_id, status, amount, photo_ids, created_at)
      values (${draft.id}, 'claim', ${draft.userId}, 'draft', ${draft.amount}, ${draft.photoIds}, ${draft.now})
      on conflict (id) do update
      set amount = excluded.amount, photo_ids = excluded.photo_ids, version = requests.version + 1, hidden = false
      where (requests.target_type, requests.user_id, requests.status) = ('claim', excluded.user_id, 'draft')
      returning id, user_id
    )
    insert into claims (id, user_id, category, currency, expense_date, description)
    select id, user_id, ${draft.category}, ${draft.currency}, ${draft.expenseDate}, ${draft.description} from request
    on conflict (id) do update
    set category = excluded.category, expense_date = excluded.expense_date, description = excluded.description
`,
);

export type ClaimPlace = Pick<Claim, 'lat' | 'lng' | 'accuracyM' | 'mocked' | 'fromBrowser'>;

export const updatePlace = prepareCommand((db, { id, ...place }: Slots<ClaimPlace & { id: string }>) =>
  db.updateTable('claims').set(place).where('id', '=', id),
);

const IS_CLAIMED = sql<boolean>`status in ('pending', 'approved')`;

export const selectClaimedOn = prepare((db, { userId, day }: Slots<{ userId: string; day: string }>) =>
  db
    .selectFrom('claims')
    .innerJoin('requests', 'requests.id', 'claims.id')
    .select(['claims.id', 'status', 'amount'])
    .where('claims.userId', '=', userId)
    .where('expenseDate', '=', day)
    .where(IS_CLAIMED),
);

export const sumClaimedSince = prepare((db, { userId, day }: Slots<{ userId: string; day: string }>) =>
  db
    .selectFrom('claims')
    .innerJoin('requests', 'requests.id', 'claims.id')
    .select(sql<Money>`coalesce(sum(amount), 0.00)`.as('total'))
    .where('claims.userId', '=', userId)
    .where('expenseDate', '>=', day)
    .where(IS_CLAIMED),
);
