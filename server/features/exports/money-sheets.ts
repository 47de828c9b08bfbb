import type { Period } from '@lanyard/core/rules/exports';
import { sql } from 'kysely';
import { PAYOUT_ACCOUNT, PAYOUT_TABLES } from '../payouts/queries';
import { DECISION_COLUMNS, edgesOf, nameCell, timeCell, type Sheet, type Sql } from './sheet';

/** By the day of approval, which is the day of the credit, so that it agrees with the wallets. */
export function claimsSheet(period: Period): Sheet {
  const { start, end } = edgesOf(period);
  return {
    source: sql`wallet_credits credit
      join claims on claims.id = credit.source_claim_id
      join requests on requests.id = credit.source_claim_id
      join users person on person.id = credit.user_id
      where credit.created_at >= ${start} and credit.created_at < ${end}`,
    recordId: sql`requests.id`,
    order: sql`credit.created_at`,
    columns: {
      'Expense date': sql`claims.expense_date`,
      Category: sql`claims.category`,
      Description: sql`claims.description`,
      Amount: sql`credit.amount`,
      Currency: sql`claims.currency`,
      ...DECISION_COLUMNS,
    },
  };
}

function transferColumns(currency: string): Record<string, Sql> {
  return {
    Kind: sql`requests.target_type`,
    Amount: sql`requests.amount`,
    Currency: sql`${currency}`,
    // The stars keep a spreadsheet from reading 0123 as a number.
    'Bank account': sql`'****' || ${PAYOUT_ACCOUNT}`,
  };
}

export function runSheet(runId: string, currency: string): Sheet {
  return {
    source: sql`${PAYOUT_TABLES} join payment_runs run on run.id = transfers.run_id where run.id = ${runId}`,
    recordId: sql`requests.id`,
    order: sql`requests.submitted_at`,
    columns: { ...transferColumns(currency), 'Payment run': sql`run.number` },
  };
}

export function payoutsSheet(period: Period, currency: string): Sheet {
  const { start, end } = edgesOf(period);
  return {
    source: sql`${PAYOUT_TABLES}
      left join payment_runs run on run.id = transfers.run_id
      left join approval_actions payment on payment.target_id = requests.id and payment.action = 'pay'
      where requests.paid_at >= ${start} and requests.paid_at < ${end}`,
    recordId: sql`requests.id`,
    order: sql`requests.paid_at`,
    columns: {
      ...transferColumns(currency),
      'Payment run': sql`run.number`,
      Reference: sql`payment.comment`,
      'Decision date': DECISION_COLUMNS['Decision date'],
      'Paid at': timeCell(sql`requests.paid_at`),
      'Paid by': nameCell(sql`payment.actor_id`),
    },
  };
}

/** Money leaves a wallet on the day that it is paid. Until then a withdrawal is part of the balance. */
export function walletsSheet(period: Period, currency: string): Sheet {
  const { start, end } = edgesOf(period);
  const sumWhere = (test: Sql): Sql => sql`coalesce(sum(amount) filter (where ${test}), 0.00)`;
  return {
    source: sql`users person,
      lateral (
        select ${sumWhere(sql`created_at < ${start}`)} as by_start, ${sumWhere(sql`created_at < ${end}`)} as by_end
        from wallet_credits where user_id = person.id
      ) credited,
      lateral (
        select ${sumWhere(sql`paid_at < ${start}`)} as by_start, ${sumWhere(sql`paid_at < ${end}`)} as by_end,
          ${sumWhere(sql`submitted_at < ${end} and (decided_at is null or decided_at >= ${end})`)} as waiting
        from requests where user_id = person.id and target_type = 'withdrawal'
      ) withdrawn
      where credited.by_end <> withdrawn.by_start`,
    recordId: sql`person.id`,
    order: sql`person.id`,
    columns: {
      Opening: sql`credited.by_start - withdrawn.by_start`,
      Credits: sql`credited.by_end - credited.by_start`,
      Paid: sql`withdrawn.by_end - withdrawn.by_start`,
      Closing: sql`credited.by_end - withdrawn.by_end`,
      'With finance': sql`withdrawn.waiting`,
      Currency: sql`${currency}`,
    },
  };
}
