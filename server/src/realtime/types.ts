import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { BlockServerEvents } from '../blocks/socketEvents.js';
import type { CommentServerEvents } from '../comments/socketEvents.js';
import type { MessageServerEvents } from '../messages/socketEvents.js';
import type { NotificationServerEvents } from '../notifications/pushService.js';

/** Arguments from clients are unknown until `defineSocketEvent` has validated them. */
type ClientEvents = Record<string, (...eventArguments: unknown[]) => void>;
type ServerEvents = BlockServerEvents &
  CommentServerEvents &
  MessageServerEvents &
  NotificationServerEvents;
type SocketData = { userId: string; sessionId: string };

export type RealtimeServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type RealtimeSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
