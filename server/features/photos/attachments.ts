import type { RequestBase } from '@lanyard/core/api/request-base';
import { PHOTO_MISSING } from '@lanyard/core/rules/photos';
import { Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { prepare, prepareCommand, type Slots } from '../../platform/database/prepare';

const markAttached = prepare((db, { ownerId, ids }: Slots<{ ownerId: string; ids: string[] }>) =>
  db
    .updateTable('photos')
    .set({ attached: true })
    .where((eb) => eb('id', '=', eb.fn.any(ids)))
    .where('ownerId', '=', ownerId)
    .returning('id'),
);

/** Refuses a photo that is not the caller's, and keeps the rest from being swept. */
export async function attachPhotos({ db, user }: StaffCall, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const attached = await markAttached(db, { ownerId: user.id, ids });
  if (attached.length < ids.length) throw new Refused(PHOTO_MISSING);
}

const insertSubmitted = prepareCommand(
  (_, { id, photoIds }: Slots<{ id: string; photoIds: string[] }>) =>
    sql`insert into submitted_photos select unnest(${photoIds}::uuid[]), ${id}::uuid on conflict do nothing`,
);

/** From here on, whoever may read the request may open these photos. */
export async function showPhotosWith(db: Database, { id, photoIds }: RequestBase): Promise<void> {
  if (photoIds.length > 0) await insertSubmitted(db, { id, photoIds });
}
