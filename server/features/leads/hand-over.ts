import type { Database } from '../../platform/database/connection';
import { lockPerson } from '../../platform/database/locks';

export async function countLeads(db: Database, ownerId: string): Promise<number> {
  const stages = await db.selectFrom('leadTotals').select('count').where('ownerId', '=', ownerId).execute();
  return stages.reduce((sum, { count }) => sum + count, 0);
}

/**
 * Gives all of one person's leads to another, and says how many. Their meetings follow, without the ids
 * of events that are on the first person's phone.
 */
export async function handOverLeads(db: Database, fromId: string, toId: string): Promise<number> {
  for (const userId of [fromId, toId].sort()) await lockPerson(db, userId);
  await db
    .updateTable('meetings')
    .set({ deviceEventId: null })
    .where('ownerId', '=', fromId)
    .where('deviceEventId', 'is not', null)
    .execute();
  const moved = await db
    .updateTable('leads')
    .set({ ownerId: toId })
    .where('ownerId', '=', fromId)
    .executeTakeFirst();
  return Number(moved.numUpdatedRows);
}
