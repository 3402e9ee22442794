import { defineRoute } from '../http/route.js';
import { getCurrentUser } from '../users/queries.js';
import { currentUserSchema, notificationSettingsSchema } from '../users/schemas.js';
import { updateNotificationSettings } from './queries.js';
import { pushTokenRequestSchema } from './schemas.js';

export const notificationRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: "Register this device's push token for the current session",
    input: { body: pushTokenRequestSchema },
    handle: ({ context, viewer, body }) =>
      context.pushService.register({ ...body, userId: viewer.id, sessionId: viewer.sessionId }),
  }),

  defineRoute({
    method: 'put',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Choose which events send a notification',
    input: { body: notificationSettingsSchema },
    output: currentUserSchema,
    async handle({ context, viewer, body }) {
      await updateNotificationSettings(context.db, viewer.id, body);
      return getCurrentUser(context.db, viewer.id);
    },
  }),
];
