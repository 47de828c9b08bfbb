import type { photoRoutes } from '@lanyard/core/api/photos';
import { sightOf } from '@lanyard/core/rules/approval';
import { PHOTO_MISSING } from '@lanyard/core/rules/photos';
import { found, NOT_FOUND, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import { toStoredImage } from '@lanyard/server/features/photos/images';
import { v7 as createId } from 'uuid';
import type { FakeHandlers, UserContext } from '../context';
import { getStanding, listAllRequests } from '../requests';

export function checkPhotoOwnership({ store, user }: UserContext, photoIds: string[]): Refusal | null {
  return photoIds.every((id) => store.photos.get(id)?.ownerId === user.id) ? null : PHOTO_MISSING;
}

function isOnReadableRequest(context: UserContext, photoId: string): boolean {
  return listAllRequests(context)
    .filter(({ photoIds }) => photoIds.includes(photoId))
    .some((request) => sightOf(request, getStanding(context, request)) === 'full');
}

export const photoHandlers: FakeHandlers<typeof photoRoutes> = {
  async uploadPhoto({ store, user, now }, { file }) {
    const id = createId();
    const image = await toStoredImage(file.bytes);
    store.photos.set(id, { ...image, ownerId: user.id });
    return { id, ownerId: user.id, storageKey: id, width: image.width, height: image.height, takenAt: now };
  },

  getPhoto(context, { params, query }) {
    const photo = found(context.store.photos.get(params.id));
    if (photo.ownerId !== context.user.id && !isOnReadableRequest(context, params.id))
      throw new Refused(NOT_FOUND);
    return { type: 'image/jpeg', body: photo[query.size] };
  },
};
