import type { SocketEvent } from '../realtime/socketEvent.js';

export type CommentServerEvents = {
  'comment:new': (payload: unknown) => void;
};

export const commentSocketEvents: SocketEvent[] = [];
