import type { CoreContext } from '../context.js';
import { getUserRoom } from '../realtime/rooms.js';
import type { PushService } from './pushService.js';

/** Stores device tokens, and delivers notifications to the user's open apps. */
export function createSocketPushService({ db, io }: CoreContext): PushService {
  return {
    async register(pushToken) {
      await db
        .insertInto('pushTokens')
        .values(pushToken)
        .onConflict((conflict) => conflict.column('token').doUpdateSet(pushToken))
        .execute();
    },

    send(userId, payload) {
      io.to(getUserRoom(userId)).emit('notification:new', payload);
      return Promise.resolve();
    },
  };
}
