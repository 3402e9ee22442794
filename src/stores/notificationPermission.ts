import { z } from 'zod';

import { registerPushToken } from '../services/api/notificationsApi';
import { getAppServices } from '../services/appServices';
import type { NotificationPermission } from '../services/device/types';
import { createUserStore } from './createUserStore';

// Android 13 reports the permission as denied before the first prompt, so the app keeps this record.
const usePromptStore = createUserStore(
  'notificationPrompt',
  z.object({ hasPrompted: z.boolean() }),
  () => ({ hasPrompted: false }),
);

async function registerIfGranted(permission: Promise<NotificationPermission>): Promise<void> {
  if ((await permission) !== 'granted') return;
  await registerPushToken(await getAppServices().deviceNotifications.getDeviceToken());
}

/**
 * Registers the device token if the permission is granted, and never prompts. It fails offline and
 * in Expo Go on Android; banners need no token, so the next connection simply tries again.
 */
export function refreshPushToken(): void {
  const permission = getAppServices().deviceNotifications.getPermission();
  void Promise.allSettled([registerIfGranted(permission)]);
}

/** Call after a follow or a message. The first call prompts and then registers the device token. */
export function requestNotificationPermission(): void {
  if (usePromptStore.getState().hasPrompted) return;
  usePromptStore.setState({ hasPrompted: true });
  const permission = getAppServices().deviceNotifications.requestPermission();
  void Promise.allSettled([registerIfGranted(permission)]);
}
