import { createHash } from 'node:crypto';
import type { Photo, PhotoSize } from '@lanyard/core/api/photos';
import { sightOf } from '@lanyard/core/rules/approval';
import { found, NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import { v7 as newId } from 'uuid';
import type { StaffCall } from '../../platform/call';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import type { UploadCall } from '../../platform/http/handlers';
import { reportingLines } from '../requests/reporting';
import { standingOf } from '../requests/standing';
import { toStoredImage } from './images';

export function fileOf(storageKey: string, size: PhotoSize): string {
  return `${storageKey}.${size}.jpg`;
}

const insertPhoto = prepare((db, photo: Slots<Photo & { hash: Buffer }>) =>
  db
    .insertInto('photos')
    .values(photo)
    .returning(['id', 'ownerId', 'storageKey', 'width', 'height', 'takenAt']),
);

export async function storePhoto(
  { media, user, now, today, commit }: UploadCall,
  bytes: Buffer,
): Promise<Photo> {
  const { full, thumb, width, height } = await toStoredImage(bytes);
  const id = newId();
  const storageKey = `${today.slice(0, 7)}/${id}`;
  const hash = createHash('sha256').update(full).digest();
  // The files come first, so that no record ever points to a missing one.
  await Promise.all([
    media.save(fileOf(storageKey, 'full'), full),
    media.save(fileOf(storageKey, 'thumb'), thumb),
  ]);
  const photo = await commit(({ db }) =>
    one(insertPhoto(db, { id, ownerId: user.id, storageKey, width, height, hash, takenAt: now })),
  );
  // A repeated Idempotency-Key returns the first upload's record, so no record references the new files.
  if (photo.id !== id) {
    await media.remove(fileOf(storageKey, 'full'));
    await media.remove(fileOf(storageKey, 'thumb'));
  }
  return photo;
}

const selectPhoto = prepare((db, { id }: Slots<{ id: string }>) =>
  db.selectFrom('photos').select(['ownerId', 'storageKey']).where('id', '=', id),
);

const selectRequestsShowing = prepare((db, { id, today }: Slots<{ id: string; today: string }>) =>
  db
    .selectFrom('submittedPhotos')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select(['targetType', 'status', 'userId', 'decidedBy'])
    .select((eb) =>
      eb
        .selectFrom(reportingLines(today))
        .select('managerId')
        .whereRef('line.userId', '=', 'requests.userId')
        .as('managerId'),
    )
    .where('photoId', '=', id),
);

export async function readPhoto(call: StaffCall, id: string, size: PhotoSize): Promise<Buffer> {
  const { ownerId, storageKey } = found((await selectPhoto(call.db, { id }))[0]);
  if (ownerId !== call.user.id) {
    const requests = await selectRequestsShowing(call.db, { id, today: call.today });
    const mayRead = requests.some((request) => sightOf(request, standingOf(call, request)) === 'full');
    if (!mayRead) throw new Refused(NOT_FOUND);
  }
  return call.media.read(fileOf(storageKey, size));
}
