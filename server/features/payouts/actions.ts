import type { RunDetail, RunPayment } from '@lanyard/core/api/payouts';
import {
  checkJoinsRun,
  checkPayRun,
  checkRunOpen,
  checkTakeOut,
  NOTHING_TO_PAY,
  runFileName,
  runName,
} from '@lanyard/core/rules/payouts';
import { enforce, NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import { sayCount, sayMoney } from '@lanyard/core/rules/wording';
import { v7 as newId } from 'uuid';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { lockRequesters } from '../../platform/database/locks';
import type { Download } from '../../platform/http/handlers';
import { exportSheet } from '../exports/download';
import { runSheet } from '../exports/money-sheets';
import { decideLocked } from '../requests/actions';
import { loadRun, payableIds, selectPayouts } from './queries';

/** A run is always locked before the people in it. */
async function lockRun(db: Database, runId: string): Promise<RunDetail> {
  await db.selectFrom('paymentRuns').select('id').where('id', '=', runId).forNoKeyUpdate().execute();
  return loadRun(db, runId);
}

async function releaseHolds(db: Database, ids: string[]): Promise<void> {
  await lockRequesters(db, ids);
  await db.updateTable('requests').set({ paymentRunId: null }).where('id', 'in', ids).execute();
}

export async function startRun(call: StaffCall, chosenIds?: string[]): Promise<RunDetail> {
  const { db, user, now } = call;
  const ids = chosenIds ?? (await payableIds(call));
  if (ids.length === 0) throw new Refused(NOTHING_TO_PAY);

  await lockRequesters(db, ids);
  const payouts = await selectPayouts(db, { ids });
  if (payouts.length < ids.length) throw new Refused(NOT_FOUND);
  for (const payout of payouts) enforce(checkJoinsRun(payout, user.id));

  const runId = newId();
  await db.insertInto('paymentRuns').values({ id: runId, createdAt: now, createdBy: user.id }).execute();
  await db
    .insertInto('transfers')
    .values(payouts.map(({ id, bankLast4 }) => ({ requestId: id, runId, bankLast4 })))
    .execute();
  await db.updateTable('requests').set({ paymentRunId: runId }).where('id', 'in', ids).execute();
  return loadRun(db, runId);
}

/** Only an open run has a file, so one that is paid cannot be taken to the bank again. */
export async function exportRun(call: StaffCall, runId: string): Promise<Download> {
  const { db, user, now, company } = call;
  const run = await loadRun(db, runId);
  enforce(checkRunOpen(run));

  return exportSheet(call, runSheet(runId, company.currency), {
    fileName: runFileName(run),
    subject: runName(run),
    extent: `${sayCount(run.count, 'payout')}, ${sayMoney(run.total, company.currency)}`,
    onStart: () =>
      db
        .updateTable('paymentRuns')
        .set({ exportedAt: now, exportedBy: user.id })
        .where('id', '=', runId)
        .where('exportedAt', 'is', null)
        .execute(),
  });
}

export async function takeOut({ db, user }: StaffCall, runId: string, ids: string[]): Promise<RunDetail> {
  const run = await lockRun(db, runId);
  enforce(checkRunOpen(run));
  const held = new Map(run.items.map((payout) => [payout.id, payout]));
  for (const id of ids) enforce(checkTakeOut(held.get(id), user.id));

  await releaseHolds(db, ids);
  await db.deleteFrom('transfers').where('requestId', 'in', ids).execute();
  await db
    .updateTable('paymentRuns')
    .set({ version: run.version + 1 })
    .where('id', '=', runId)
    .execute();
  return loadRun(db, runId);
}

export async function payRun(call: StaffCall, runId: string, payment: RunPayment): Promise<RunDetail> {
  const { db, user, now } = call;
  const run = await lockRun(db, runId);
  enforce(checkPayRun(run, user.id, payment.version));

  const reference = payment.reference || runName(run);
  const ids = run.items.map(({ id }) => id);
  await releaseHolds(db, ids);
  for (const payout of run.items) {
    await decideLocked(call, payout, 'pay', { version: payout.version, comment: reference });
  }
  await db
    .updateTable('paymentRuns')
    .set({
      version: run.version + 1,
      paidAt: now,
      paidBy: user.id,
      reference,
      paidCount: run.count,
      paidTotal: run.total,
    })
    .where('id', '=', runId)
    .execute();
  return loadRun(db, runId);
}
