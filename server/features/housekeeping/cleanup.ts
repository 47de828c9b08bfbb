import { SEND_HISTORY_MS, SESSION_LIFE_MS, STEP_LIFE_MS } from '@lanyard/core/rules/sign-in';
import { sql } from 'kysely';
import { ago, type Call } from '../../platform/call';
import { fileOf } from '../photos/actions';

const IDEMPOTENCY_KEY_RETENTION_MS = 7 * 86_400_000;
const ORPHAN_PHOTO_RETENTION_MS = 7 * 86_400_000;

export async function deleteExpiredRows(call: Call): Promise<void> {
  const { db } = call;
  await db.deleteFrom('signInAttempts').where('createdAt', '<=', ago(call, STEP_LIFE_MS)).execute();
  await db.deleteFrom('challenges').where('createdAt', '<=', ago(call, STEP_LIFE_MS)).execute();
  await db.deleteFrom('codeSends').where('sentAt', '<=', ago(call, SEND_HISTORY_MS)).execute();
  await db.deleteFrom('sessions').where('createdAt', '<=', ago(call, SESSION_LIFE_MS)).execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<=', ago(call, IDEMPOTENCY_KEY_RETENTION_MS))
    .execute();
}

const IS_UNREFERENCED = sql<boolean>`
  not exists (select from submitted_photos where photo_id = photos.id)
  and not exists (select from requests where user_id = owner_id and status = 'draft' and photos.id = any (photo_ids))`;

/**
 * Deletes photos that no request references, in two phases. One run clears `attached` on an unreferenced photo
 * and the next run deletes it. Saving a draft sets `attached` under the row lock, so a concurrent save wins.
 */
export async function deleteOrphanPhotos(call: Call): Promise<void> {
  const { db, media } = call;
  const deletedPhotos = await db
    .deleteFrom('photos')
    .where(sql<boolean>`not attached`)
    .where('takenAt', '<=', ago(call, ORPHAN_PHOTO_RETENTION_MS))
    .where(IS_UNREFERENCED)
    .returning('storageKey')
    .execute();
  for (const { storageKey } of deletedPhotos) {
    await media.remove(fileOf(storageKey, 'full'));
    await media.remove(fileOf(storageKey, 'thumb'));
  }

  await db
    .updateTable('photos')
    .set({ attached: false })
    .where('attached', 'is', true)
    .where(IS_UNREFERENCED)
    .execute();
}
