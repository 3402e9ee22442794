// Each case is named by its operationId, and resolves to whether the viewer reached the author.
// The cases share one graph and run in order, so reads come before writes.
import { postComment } from '../support/comments.js';
import { postMessage } from '../support/messages.js';
import type { SocialGraph } from '../support/socialGraph.js';
import { connectSocket } from '../support/sockets.js';

type Cases = Record<string, (graph: SocialGraph) => Promise<boolean>>;

async function isAccepted(request) {
  const { status } = await request;
  if (status >= 300 && status !== 403 && status !== 404) {
    throw new Error(`status must be 2xx, 403 or 404, received ${status}`);
  }
  return status < 300;
}

async function containsId(request, { id }) {
  const response = await request;
  return (await isAccepted(response)) && response.text.includes(id);
}

async function getBody({ api }, url) {
  return (await api.get(url).expect(200)).body;
}

export const CONTENT_CASES: Cases = {
  'getFeed: For You': ({ viewer, unvotedLook }) =>
    containsId(viewer.api.get('/feed?limit=50'), unvotedLook),
  'getFeed: Following': ({ viewer, unvotedLook }) =>
    containsId(viewer.api.get('/feed?mode=following'), unvotedLook),
  getLook: ({ viewer, look }) => isAccepted(viewer.api.get(`/looks/${look.id}`)),
  listUserLooks: ({ viewer, author, look }) =>
    containsId(viewer.api.get(`/users/${author.id}/looks`), look),
  listThingLooks: ({ viewer, look }) => containsId(viewer.api.get('/me/thing-looks'), look),
  listCollectionLooks: ({ viewer, collection, look }) =>
    containsId(viewer.api.get(`/collections/${collection.id}/looks`), look),
  'listCollections: lookCount': async ({ viewer }) =>
    (await getBody(viewer, '/collections')).items.some(({ lookCount }) => lookCount > 0),
  'listCollections: cover': ({ viewer, look }) =>
    containsId(viewer.api.get('/collections'), { id: look.photos[0].thumbnailUrl }),
  'getLeaderboard: weekly': ({ viewer, author }) =>
    containsId(viewer.api.get('/leaderboard?period=weekly'), author),
  'getLeaderboard: all-time': ({ viewer, author }) =>
    containsId(viewer.api.get('/leaderboard?period=alltime'), author),

  "listComments: on the author's look": ({ viewer, look }) =>
    isAccepted(viewer.api.get(`/looks/${look.id}/comments`)),
  'listComments: a comment and its quote': ({ viewer, viewerLook, comment }) =>
    containsId(viewer.api.get(`/looks/${viewerLook.id}/comments`), comment),
  listReceivedComments: ({ viewer, comment }) =>
    containsId(viewer.api.get('/me/received-comments'), comment),
  'listReceivedComments: unreadCount': async ({ viewer }) =>
    (await getBody(viewer, '/me/received-comments')).unreadCount === 2,

  listMessages: ({ viewer, conversationId, message }) =>
    containsId(viewer.api.get(`/conversations/${conversationId}/messages`), message),
  'listMessages: a look shared by a third user': ({ viewer, thirdUserConversationId, look }) =>
    containsId(viewer.api.get(`/conversations/${thirdUserConversationId}/messages`), look),
  getConversation: ({ viewer, conversationId, message }) =>
    containsId(viewer.api.get(`/conversations/${conversationId}`), message),
  listConversations: ({ viewer, message }) => containsId(viewer.api.get('/conversations'), message),
  'listConversations: a look shared by a third user': ({ viewer, look }) =>
    containsId(viewer.api.get('/conversations'), look),
  countUnreadConversations: async ({ viewer }) =>
    (await getBody(viewer, '/me/unread-conversations')).count === 2,
  'downloadMedia: message audio': ({ viewer, message }) =>
    isAccepted(viewer.api.get(message.audioUrl)),

  castVote: ({ viewer, look }) =>
    isAccepted(viewer.api.post(`/looks/${look.id}/vote`).send({ value: 'thing' })),
  saveLook: ({ viewer, collection, unvotedLook }) =>
    isAccepted(viewer.api.put(`/collections/${collection.id}/looks/${unvotedLook.id}`)),
  recordTagEvent: ({ viewer, look }) =>
    isAccepted(
      viewer.api.post(`/tags/${look.photos[0].tags[0].id}/events`).send({ kind: 'open_link' }),
    ),
  createComment: ({ viewer, look }) => isAccepted(postComment(viewer, look.id)),
  'createComment: a quote': ({ viewer, viewerLook, comment }) =>
    containsId(postComment(viewer, viewerLook.id, { replyToCommentId: comment.id }), comment),
  'sendMessage: a shared look': ({ viewer, thirdUserConversationId, look }) =>
    isAccepted(postMessage(viewer, thirdUserConversationId, { kind: 'look', lookId: look.id })),
  'socket look:join': async ({ viewer, look }) =>
    (await (await connectSocket(viewer)).emitWithAck('look:join', { lookId: look.id })).ok,
};

export const ACCOUNT_CASES: Cases = {
  // A blocker still receives the profile, marked as blocked, in order to unblock.
  getProfile: async ({ viewer, author }) =>
    (await viewer.api.get(`/users/${author.id}`)).body.isBlocked === false,
  searchUsers: ({ viewer, author }) =>
    containsId(viewer.api.get('/users').query({ query: author.handle }), author),
  "listFollowers: the author's": ({ viewer, author, thirdUser }) =>
    containsId(viewer.api.get(`/users/${author.id}/followers`), thirdUser),
  "listFollowing: the author's": ({ viewer, author, thirdUser }) =>
    containsId(viewer.api.get(`/users/${author.id}/following`), thirdUser),
  "listFollowers: a third user's": ({ viewer, author, thirdUser }) =>
    containsId(viewer.api.get(`/users/${thirdUser.id}/followers`), author),
  "listFollowing: a third user's": ({ viewer, author, thirdUser }) =>
    containsId(viewer.api.get(`/users/${thirdUser.id}/following`), author),

  followUser: ({ viewer, author }) => isAccepted(viewer.api.put(`/users/${author.id}/follow`)),
  openConversation: ({ viewer, author }) =>
    isAccepted(viewer.api.post('/conversations').send({ userId: author.id })),
  sendMessage: ({ viewer, conversationId }) => isAccepted(postMessage(viewer, conversationId)),
};

/** These act on the viewer's own data, or are the safety tools, which a block must not disable. */
export const UNRESTRICTED_OPERATIONS = `
  createLook updateLook deleteLook getTagStats withdrawVote deleteComment unfollowUser
  createCollection renameCollection deleteCollection unsaveLook markReceivedCommentsRead
  markConversationRead registerPushToken updateNotificationSettings
  blockUser unblockUser listBlockedUsers createReport`.match(/\w+/g);
