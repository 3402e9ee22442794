import { randomUUID } from 'node:crypto';

import type { Comment, Look, UserSummary } from '../../../src/types/api.generated';
import { getUserSummary } from '../../support/factories';
import { addUser, looks, media } from '../records';
import { emitToRoom } from '../sockets';
import { createTable, getPage } from '../table';
import type { RouteHandlers } from '../types';

export const comments = createTable<Comment>();
const readAtByCommentId = createTable<string>();

/** Adds a text comment, by a new user unless `author` is given. It emits no event. */
export function addComment(
  look: Look,
  { author = addUser(), ...overrides }: Partial<Comment> = {},
) {
  const comment: Comment = {
    id: randomUUID(),
    lookId: look.id,
    author: getUserSummary(author),
    kind: 'text',
    body: `Comment ${comments.size + 1}`,
    audioUrl: null,
    durationSec: null,
    waveform: null,
    replyTo: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  comments.set(comment.id, comment);
  look.commentCount += 1;
  return comment;
}

export function addVoiceComment(look: Look, overrides?: Partial<Comment>) {
  const audioUrl = `/media/${randomUUID()}.m4a`;
  return addComment(look, { kind: 'voice', body: null, audioUrl, durationSec: 14, ...overrides });
}

function listReceivedComments(viewer: UserSummary) {
  return comments
    .getAll()
    .reverse()
    .flatMap((comment) => {
      const { id, creator, photos } = looks.getOrThrow(comment.lookId);
      const isRecipient = [creator.id, comment.replyTo?.author.id].includes(viewer.id);
      if (!isRecipient || comment.author.id === viewer.id || !photos[0]) return [];
      const { thumbnailUrl, thumbhash } = photos[0];
      const look = { id, creatorId: creator.id, thumbnailUrl, thumbhash };
      return { ...comment, look, readAt: readAtByCommentId.get(comment.id) ?? null };
    });
}

export const commentRoutes: RouteHandlers = {
  'GET /looks/{id}/comments': ({ params, query }) => {
    const items = comments.getAll().filter(({ lookId }) => lookId === params.id);
    const { commentCount } = looks.getOrThrow(params.id);
    return { ...getPage(items.reverse(), query), commentCount };
  },

  'POST /looks/{id}/comments': ({ viewer, params, body }) => {
    if (comments.has(body.id)) return comments.getOrThrow(body.id);
    const look = looks.getOrThrow(params.id);
    const replyTo = body.replyToCommentId ? comments.getOrThrow(body.replyToCommentId) : null;
    const fields = { id: body.id, author: viewer, replyTo };

    const comment =
      body.kind === 'text'
        ? addComment(look, { ...fields, body: body.body })
        : addVoiceComment(look, {
            ...fields,
            durationSec: media.getOrThrow(body.mediaId).durationSec,
          });
    emitToRoom(`look:${look.id}`, 'comment:new', comment);
    return comment;
  },

  'DELETE /comments/{id}': ({ params }) => {
    looks.getOrThrow(comments.getOrThrow(params.id).lookId).commentCount -= 1;
    comments.delete(params.id);
  },

  'GET /me/received-comments': ({ viewer, query }) => {
    const items = listReceivedComments(viewer);
    return {
      ...getPage(items, query),
      unreadCount: items.filter(({ readAt }) => !readAt).length,
    };
  },

  'POST /me/received-comments/read': ({ viewer }) => {
    for (const { id, readAt } of listReceivedComments(viewer)) {
      readAtByCommentId.set(id, readAt ?? new Date().toISOString());
    }
  },
};
