import type { CoreContext } from '../src/context.js';
import type { PushService } from '../src/notifications/pushService.js';
import type { PushPayload } from '../src/notifications/schemas.js';
import { createSocketPushService } from '../src/notifications/socketPushService.js';

export type SentPush = { userId: string; payload: PushPayload };

/** Passes each send to `recordPush`, and still delivers it to the user's open apps. */
export function createFakePushService(
  context: CoreContext,
  recordPush: (push: SentPush) => void,
): PushService {
  const socketPushService = createSocketPushService(context);
  return {
    ...socketPushService,
    send(userId, payload) {
      recordPush({ userId, payload });
      return socketPushService.send(userId, payload);
    },
  };
}

export function printPush({ userId, payload }: SentPush) {
  console.log(`Notification to ${userId}: ${JSON.stringify(payload)}`);
}
