import type { Leaver } from '@lanyard/core/api/payouts';
import type { Wallet, WalletEntry } from '@lanyard/core/api/wallet';
import { sql, type Expression, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { NewestFirst } from '../../platform/database/paging';
import { one, prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import type { WalletCredits, Withdrawals } from '../../platform/database/tables';

/** The wallet of each row of `users`. */
const BALANCE = sql`lateral (
  select credits.total - taken.total as available, taken.pending
  from (select coalesce(sum(amount), 0.00) as total from wallet_credits where user_id = users.id) credits,
  (
    select coalesce(sum(amount), 0.00) as total,
      coalesce(sum(amount) filter (where status = 'pending'), 0.00) as pending
    from requests
    where user_id = users.id and target_type = 'withdrawal' and status in ('pending', 'paid')
  ) taken
) balance`;

export function buildWalletQuery(userId: Expression<string>): RawBuilder<Wallet> {
  return sql`(
    select available, pending, bank_last4, (select min_withdrawal from policy)
    from users, ${BALANCE}
    where users.id = ${userId}
  )`;
}

const selectWallet = prepare((_, { userId }: Slots<{ userId: string }>) => buildWalletQuery(userId));

export function walletOf(db: Database, userId: string): Promise<Wallet> {
  return one(selectWallet(db, { userId }));
}

export const selectLeaversOwed = prepare(
  (
    _,
    { afterName, afterId, rows }: Slots<{ afterName: string; afterId: string; rows: number }>,
  ) => sql<Leaver>`
    select id, display_name, available, bank_last4
    from users, ${BALANCE}
    where not active and available > 0 and (display_name, id) > (${afterName}, ${afterId})
    order by display_name, id limit ${rows}`,
);

export const selectEntries = prepare(
  (_, { userId, beforeAt, beforeId, rows }: Slots<NewestFirst & { userId: string }>) => sql<WalletEntry>`
    (
      select source_claim_id as id, user_id, 'credit' as type, amount, 'posted' as status, created_at, source_claim_id,
        (select category from claims where claims.id = source_claim_id), null as bank_last4
      from wallet_credits
      where user_id = ${userId} and (created_at, source_claim_id) < (${beforeAt}, ${beforeId})
      order by created_at desc, id desc limit ${rows}
    ) union all (
      select id, user_id, 'withdrawal', amount, status::text, created_at, null,
        null, (select bank_last4 from withdrawals where withdrawals.id = requests.id)
      from requests
      where user_id = ${userId} and target_type = 'withdrawal' and (created_at, id) < (${beforeAt}, ${beforeId})
      order by created_at desc, id desc limit ${rows}
    )
    order by created_at desc, id desc limit ${rows}`,
);

export const insertCredit = prepareCommand((db, credit: Slots<Selectable<WalletCredits>>) =>
  db.insertInto('walletCredits').values(credit),
);

export const insertWithdrawal = prepareCommand((db, withdrawal: Slots<Selectable<Withdrawals>>) =>
  db.insertInto('withdrawals').values(withdrawal),
);
