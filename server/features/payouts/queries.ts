import { id, instant } from '@lanyard/core/api/fields';
import { onePage, type Page, type PageQuery } from '@lanyard/core/api/paging';
import type { PaymentRun, Payout, PayoutList, RunDetail, WaitingPayout } from '@lanyard/core/api/payouts';
import { MOST_IN_A_RUN } from '@lanyard/core/rules/payouts';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type RawBuilder } from 'kysely';
import { NIL as FIRST_ID } from 'uuid';
import { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { newestFirst, readCursor, toPage, type NewestFirst } from '../../platform/database/paging';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { warningLabels } from '../requests/evidence';

/** Each request with its payee, as `person`, and with all that says where its money goes. */
export const PAYOUT_TABLES = sql`requests
  join users person on person.id = requests.user_id
  left join transfers on transfers.request_id = requests.id`;

/** The account of a request that has no transfer yet. As a join, `withdrawals` would be scanned whole. */
const REQUESTED_ACCOUNT = sql`coalesce(
  (select bank_last4 from withdrawals where withdrawals.id = requests.id), person.bank_last4
)`;

export const PAYOUT_ACCOUNT = sql`case
  when transfers.request_id is not null then transfers.bank_last4
  else ${REQUESTED_ACCOUNT}
end`;

function buildPayoutColumns(account: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    requests.id, target_type, user_id, status, requests.version, amount, submitted_at, paid_at, payment_run_id,
    person.display_name as payee_name, ${account} as bank_last4,
    ${account} is distinct from person.bank_last4 as bank_changed`;
}

const PAYOUTS = sql`select ${buildPayoutColumns(PAYOUT_ACCOUNT)} from ${PAYOUT_TABLES}`;

const IS_WAITING = sql`payment_run_id is null and (
  (target_type = 'withdrawal' and status = 'pending')
  or (target_type = 'medical' and status = 'approved' and paid_at is null)
)`;

const QUEUE_ORDER = sql`target_type <> 'medical', submitted_at, requests.id`;
const queueKey = z.tuple([z.boolean(), instant, id]);

const selectWaiting = prepare(
  (
    _,
    { now, ...after }: Slots<{ canWait: boolean; at: string; id: string; rows: number; now: string }>,
  ) => sql<WaitingPayout>`
    select ${buildPayoutColumns(REQUESTED_ACCOUNT)}, ${warningLabels(now)} as warnings
    from ${PAYOUT_TABLES}
    where ${IS_WAITING} and (${QUEUE_ORDER}) > (${after.canWait}, ${after.at}, ${after.id})
    order by ${QUEUE_ORDER} limit ${after.rows}`,
);

type Payer = Slots<{ payerId: string }>;

function payableBy({ payerId }: Payer): RawBuilder<unknown> {
  return sql`${PAYOUT_TABLES} where ${IS_WAITING} and user_id <> ${payerId} and ${REQUESTED_ACCOUNT} is not null`;
}

const sumPayable = prepare(
  (_, payer: Payer) =>
    sql<
      PayoutList['payable']
    >`select count(*), coalesce(sum(amount), 0.00) as total from ${payableBy(payer)}`,
);

const selectPayable = prepare(
  (_, payer: Payer) => sql<{ id: string }>`
    select requests.id from ${payableBy(payer)} order by ${QUEUE_ORDER} limit ${sql.lit(MOST_IN_A_RUN)}`,
);

export async function waitingPayouts({ db, user, now }: StaffCall, page: PageQuery): Promise<PayoutList> {
  const [canWait, at, id] = page.cursor ? readCursor(page.cursor, queueKey) : [false, '-infinity', FIRST_ID];
  const [payouts, payable] = await Promise.all([
    selectWaiting(db, { canWait, at, id, rows: page.limit + 1, now }),
    one(sumPayable(db, { payerId: user.id })),
  ]);
  return {
    ...toPage(payouts, page, (last) => [last.targetType !== 'medical', last.submittedAt, last.id]),
    payable,
  };
}

/** As many as fit in a run. */
export async function payableIds({ db, user }: StaffCall): Promise<string[]> {
  return (await selectPayable(db, { payerId: user.id })).map((payout) => payout.id);
}

/** Leaves out what finance may not know of. */
export const selectPayouts = prepare(
  (_, { ids }: Slots<{ ids: string[] }>) => sql<Payout>`
    ${PAYOUTS}
    where requests.id = any (${ids})
      and (target_type = 'withdrawal' or (target_type = 'medical' and status = 'approved'))`,
);

const selectItems = prepare(
  (_, { runId }: Slots<{ runId: string }>) =>
    sql<Payout>`${PAYOUTS} where transfers.run_id = ${runId} order by payee_name, user_id, requests.id`,
);

const RUNS = sql`
  select id, number, version, created_at, exported_at, paid_at, reference, items.count, items.total,
    case when paid_at is not null then 'paid' when items.count = 0 then 'cancelled' else 'open' end as status,
    (select display_name from users where users.id = run.created_by) as created_by_name,
    (select display_name from users where users.id = run.exported_by) as exported_by_name,
    (select display_name from users where users.id = run.paid_by) as paid_by_name
  from payment_runs run, lateral (
    select coalesce(run.paid_count, count(*)) as count, coalesce(run.paid_total, sum(amount), 0.00) as total
    from transfers join requests on requests.id = transfers.request_id
    where transfers.run_id = run.id and run.paid_at is null
  ) items`;

const selectRuns = prepare(
  (_, { beforeAt, beforeId, rows }: Slots<NewestFirst>) => sql<PaymentRun>`
    ${RUNS} where (created_at, id) < (${beforeAt}, ${beforeId}) order by created_at desc, id desc limit ${rows}`,
);

export async function paymentRuns(db: Database, page: PageQuery): Promise<Page<PaymentRun>> {
  return toPage(await selectRuns(db, newestFirst(page)), page, (run) => [run.createdAt, run.id]);
}

const selectRun = prepare(
  (_, { runId }: Slots<{ runId: string }>) => sql<PaymentRun>`${RUNS} where id = ${runId}`,
);

export async function loadRun(db: Database, runId: string): Promise<RunDetail> {
  const [run] = await selectRun(db, { runId });
  return { ...found(run), ...onePage(await selectItems(db, { runId })) };
}
