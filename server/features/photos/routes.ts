import type { photoRoutes } from '@lanyard/core/api/photos';
import type { Handlers } from '../../platform/http/handlers';
import { readPhoto, storePhoto } from './actions';

export const photoHandlers: Handlers<typeof photoRoutes> = {
  uploadPhoto: (call, { file }) => storePhoto(call, file.bytes),
  getPhoto: async (call, { params, query }) => ({
    type: 'image/jpeg',
    body: await readPhoto(call, params.id, query.size),
  }),
};
