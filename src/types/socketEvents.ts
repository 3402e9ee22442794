import type { Comment, Message, UserSummary } from './api.generated';

/** At `readAt`, the reader read every message that they had received by `readUntil`. */
export type ReadReceipt = {
  conversationId: string;
  readerId: string;
  readUntil: string;
  readAt: string;
};

export type PushPayload = {
  title: string;
  body: string;
  actor: UserSummary;
  target:
    | { kind: 'message'; conversationId: string }
    | { kind: 'comment'; lookId: string; commentId: string }
    | { kind: 'follower' };
};

export type ServerEvents = {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  'message:refused': (refusal: { conversationId: string; messageId: string }) => void;
  'comment:new': (comment: Comment) => void;
  'comment:deleted': (deletion: { lookId: string; commentId: string }) => void;
  'user:unavailable': (event: { userId: string }) => void;
  'notification:new': (payload: PushPayload) => void;
};

export type RoomKind = 'look' | 'conversation';

type RoomPayload = Partial<Record<`${RoomKind}Id`, string>>;

export type ClientEvents = Record<
  `${RoomKind}:${'join' | 'leave'}`,
  (payload: RoomPayload, acknowledge?: () => void) => void
>;
