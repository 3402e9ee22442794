import type { Look } from '../../../src/types/api.generated';
import { looks, users } from '../records';
import type { RouteHandlers } from '../types';

const DEFAULT_PAGE_SIZE = 10;

function setViewerVote(look: Look, value: Look['viewerVote']) {
  if (look.viewerVote) look[`${look.viewerVote}Count`] -= 1;
  if (value) look[`${value}Count`] += 1;
  look.viewerVote = value;
}

export const feedRoutes: RouteHandlers = {
  'GET /feed': ({ viewer, query }) => ({
    items: looks
      .getAll()
      .filter((look) => look.viewerVote === null && look.creator.id !== viewer.id)
      .filter((look) => !query.excludedLookIds?.includes(look.id))
      .filter((look) => query.mode !== 'following' || users.get(look.creator.id)?.isFollowing)
      .slice(0, Number(query.limit ?? DEFAULT_PAGE_SIZE)),
  }),

  'POST /looks/{id}/vote': ({ params, body }) =>
    setViewerVote(looks.getOrThrow(params.id), body.value),

  'DELETE /looks/{id}/vote': ({ params }) => setViewerVote(looks.getOrThrow(params.id), null),
};
