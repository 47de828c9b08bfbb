import { beginCall, inTransaction, type Services } from '@lanyard/server/platform/call';
import { sql } from 'kysely';
import { seedActingDecision } from './acting';
import { admin } from './admin';
import { attendance } from './attendance';
import { claims } from './claims';
import { foundCompany } from './company';
import { evidence } from './evidence';
import { leads } from './leads';
import { leave } from './leave';
import { payouts } from './payouts';
import { queueReminders } from './reminders';
import { setStage } from './stage';

export const DEMO_COMPANY = { name: 'Example Works', currency: 'SGD' };

const SCENES = [attendance, claims, leave, leads, payouts, admin, evidence, seedActingDecision];

/** Fills an empty database with a small company and some weeks of history, dated from today. */
export async function seedDemo(services: Services): Promise<void> {
  if (await services.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  await inTransaction(beginCall(services), async (call) => {
    const stage = setStage(call, await foundCompany(call));
    for (const scene of SCENES) await scene(stage);
    // Nobody needs mail about the past.
    await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
      call.db,
    );
    await queueReminders(stage);
  });
}
