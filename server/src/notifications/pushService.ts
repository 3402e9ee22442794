export type PushToken = { userId: string; sessionId: string; token: string; platform: string };

export type PushPayload = { title: string; body: string };

export type PushService = {
  register: (token: PushToken) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
};

export type NotificationServerEvents = {
  'notification:new': (payload: PushPayload) => void;
};
