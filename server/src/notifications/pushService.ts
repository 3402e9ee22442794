import type { PushPayload } from './schemas.js';

export type PushToken = { userId: string; sessionId: string; token: string; platform: string };

export type PushService = {
  register: (token: PushToken) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
};

export type NotificationServerEvents = {
  'notification:new': (payload: PushPayload) => void;
};
