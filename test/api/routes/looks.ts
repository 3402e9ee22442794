import { buildPhoto, buildTag } from '../../support/factories';
import { addLook, looks, media, tagStatsByLookId } from '../records';
import { getPage } from '../table';
import type { RouteHandlers } from '../types';

export const lookRoutes: RouteHandlers = {
  'POST /looks': ({ viewer, body: { id, caption = '', photos } }) =>
    looks.get(id) ??
    addLook({
      id,
      caption,
      creator: viewer,
      photos: photos.map(({ mediaId, tags = [] }) =>
        buildPhoto({ id: mediaId, url: media.getOrThrow(mediaId).url, tags: tags.map(buildTag) }),
      ),
    }),

  'GET /looks/{id}': ({ params }) => looks.getOrThrow(params.id),

  'PATCH /looks/{id}': ({ params, body }) => {
    const look = looks.getOrThrow(params.id);
    look.caption = body.caption ?? look.caption;
    for (const photo of look.photos) {
      const update = body.photos?.find(({ id }) => id === photo.id);
      if (update) photo.tags = update.tags.map(buildTag);
    }
    return look;
  },

  'DELETE /looks/{id}': ({ params }) => {
    looks.delete(params.id);
  },

  'GET /users/{id}/looks': ({ params, query }) =>
    getPage(
      looks.getAll().filter((look) => look.creator.id === params.id),
      query,
    ),

  // Tests read the events with getRequests.
  'POST /tags/{id}/events': () => {},

  'GET /looks/{id}/tag-stats': ({ params }) => tagStatsByLookId.get(params.id) ?? { items: [] },
};
