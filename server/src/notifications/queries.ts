import type { z } from 'zod';
import type { Database } from '../database/connection.js';
import type { notificationSettingsSchema } from '../users/schemas.js';

export async function updateNotificationSettings(
  db: Database,
  userId: string,
  { messages, comments, followers }: z.infer<typeof notificationSettingsSchema>,
) {
  await db
    .updateTable('users')
    .set({ notifyMessages: messages, notifyComments: comments, notifyFollowers: followers })
    .where('id', '=', userId)
    .execute();
}
