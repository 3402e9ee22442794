import type { AppContext } from '../context.js';
import { sendNotification } from '../notifications/service.js';
import { getUserRoom } from '../realtime/rooms.js';
import { findMessage } from './queries.js';
import { messageSchema, type Message } from './schemas.js';

export type MessageAddress = { conversationId: string; senderId: string; recipientId: string };

function describeMessage({ kind, body }: Pick<Message, 'kind' | 'body'>) {
  return body ?? (kind === 'voice' ? 'Sent you a voice message' : 'Shared a look with you');
}

/** Each participant gets their own copy, because a shared look can be visible to only one. */
async function emitMessage({ db, io }: AppContext, viewerId: string, messageId: string) {
  const message = await findMessage(db, viewerId, messageId);
  if (message) io.to(getUserRoom(viewerId)).emit('message:new', messageSchema.parse(message));
  return message;
}

/** Emits a committed message to the open apps of both participants, and notifies its recipient. */
export async function deliverMessage(
  context: AppContext,
  { conversationId, senderId, recipientId }: MessageAddress,
  messageId: string,
) {
  const [receivedMessage] = await Promise.all([
    emitMessage(context, recipientId, messageId),
    emitMessage(context, senderId, messageId),
  ]);
  if (!receivedMessage) return;

  await sendNotification(context, {
    recipientId,
    actorId: senderId,
    body: describeMessage(receivedMessage),
    target: { kind: 'message', conversationId },
  });
}
