import { z } from 'zod';
import { PHOTO_MAX_BYTES } from '../rules/photos';
import { byId, id, instant } from './fields';
import { defineRoutes, STAFF } from './route';

const photo = z.object({
  id,
  ownerId: id,
  storageKey: z.string(),
  width: z.int(),
  height: z.int(),
  takenAt: instant,
});
export type Photo = z.output<typeof photo>;

const photoSize = z.enum(['full', 'thumb'], 'The size is full or thumb');
export type PhotoSize = z.output<typeof photoSize>;

export const photoRoutes = defineRoutes({
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Store a JPEG, PNG or WebP image, upright and without its tags',
    access: STAFF,
    upload: { maxBytes: PHOTO_MAX_BYTES },
    answer: photo,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'The image, as JPEG',
    access: STAFF,
    params: byId,
    query: z.object({ size: photoSize.default('full') }),
    answer: 'file',
  },
});
