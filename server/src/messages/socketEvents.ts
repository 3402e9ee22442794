import type { SocketEvent } from '../realtime/socketEvent.js';

export type MessageServerEvents = {
  'message:new': (payload: unknown) => void;
  'message:read': (payload: unknown) => void;
  'message:refused': (payload: unknown) => void;
};

export const messageSocketEvents: SocketEvent[] = [];
