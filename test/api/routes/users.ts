import { HttpError } from '../errors';
import { media, users } from '../records';
import type { RouteHandlers } from '../types';

function isHandleAvailable(handle: string, viewerId: string): boolean {
  return users.getAll().every((user) => user.handle !== handle || user.id === viewerId);
}

export const userRoutes: RouteHandlers = {
  'GET /me': ({ viewer }) => viewer,

  'PUT /me/profile': ({ viewer, body: { avatarMediaId, ...profile } }) => {
    if (!isHandleAvailable(profile.handle, viewer.id)) throw new HttpError(409, 'handle_taken');
    if (avatarMediaId !== undefined) {
      viewer.avatarUrl = avatarMediaId && media.getOrThrow(avatarMediaId).url;
    }
    return Object.assign(viewer, profile);
  },

  'GET /handles/{handle}': ({ viewer, params }) => ({
    isAvailable: isHandleAvailable(params.handle, viewer.id),
  }),

  'GET /users/{id}': ({ params }) => users.getOrThrow(params.id),
};
