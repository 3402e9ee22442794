import { expect, it } from 'vitest';
import { createTestComment, postComment } from '../support/comments.js';
import { postMessage } from '../support/messages.js';
import { listPushPayloads, sentPushes } from '../support/server.js';
import {
  ACCOUNT_RESTRICTIONS,
  createSocialGraph,
  hideAuthorContent,
  listContentTargets,
} from '../support/socialGraph.js';
import { connectSocket, waitForPendingEvents } from '../support/sockets.js';

const RECORDED_EVENTS = [
  'comment:new',
  'comment:deleted',
  'message:new',
  'message:read',
  'notification:new',
];

/** Attempts everything that emits the author or their content. A restriction refuses some of it. */
async function triggerEvents(graph, deletedComment) {
  const { viewer, author, thirdUser, look, viewerLook, comment, conversationId } = graph;
  const sharedLook = { kind: 'look', lookId: look.id };
  await author.api.put(`/users/${viewer.id}/follow`);
  await postComment(author, graph.thirdUserLook.id);
  await postComment(author, viewerLook.id);
  await author.api.delete(`/comments/${deletedComment.id}`);
  await postMessage(author, conversationId, sharedLook);
  await author.api.post(`/conversations/${conversationId}/read`);
  await postComment(thirdUser, viewerLook.id, { replyToCommentId: comment.id });
  await postMessage(thirdUser, graph.thirdUserConversationId, sharedLook);
}

/** Returns the names of the events and pushes to the viewer that mention the account or content. */
async function recordDeliveries(applyRestriction) {
  const graph = await createSocialGraph();
  const { viewer, author } = graph;
  const deletedComment = await createTestComment(author, graph.thirdUserLook.id);
  // The viewer joins first, so that each event has to be checked, and not only the join.
  const socket = await connectSocket(viewer);
  await socket.emitWithAck('look:join', { lookId: graph.thirdUserLook.id });
  await socket.emitWithAck('look:join', { lookId: graph.viewerLook.id });
  await socket.emitWithAck('conversation:join', { conversationId: graph.conversationId });
  await applyRestriction(graph);
  await waitForPendingEvents(socket);

  const deliveries = [];
  const recordDelivery = (name, payload) =>
    deliveries.push({ name, json: JSON.stringify(payload) });
  for (const name of RECORDED_EVENTS) socket.on(name, (payload) => recordDelivery(name, payload));
  sentPushes.length = 0;
  await triggerEvents(graph, deletedComment);
  await waitForPendingEvents(socket);
  for (const payload of listPushPayloads(viewer)) {
    recordDelivery(`push:${payload.target.kind}`, payload);
  }

  const listNames = (ids) =>
    new Set(
      deliveries.filter(({ json }) => ids.some((id) => json.includes(id))).map(({ name }) => name),
    );
  return {
    account: listNames([author.id, deletedComment.id]),
    content: listNames(listContentTargets(graph).map(({ targetId }) => targetId)),
  };
}

it('delivers every event and notification when nothing is restricted', async () => {
  expect(await recordDeliveries(() => {})).toEqual({
    account: new Set([...RECORDED_EVENTS, 'push:follower', 'push:comment', 'push:message']),
    content: new Set(['comment:new', 'message:new']),
  });
});

it.each(Object.entries(ACCOUNT_RESTRICTIONS))(
  'delivers nothing about the author when %s',
  async (_name, applyRestriction) => {
    expect(await recordDeliveries(applyRestriction)).toEqual({
      account: new Set(),
      content: new Set(),
    });
  },
);

it('delivers no hidden content', async () => {
  const { content } = await recordDeliveries(hideAuthorContent);

  expect(content).toEqual(new Set());
});
