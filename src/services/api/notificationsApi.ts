import type { PushTokenRequest } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function registerPushToken(request: PushTokenRequest): Promise<void> {
  await apiClient.put('/me/push-token', request);
}
