import type {
  CurrentUser,
  HandleAvailability,
  NotificationSettings,
  UpdateProfileRequest,
} from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getCurrentUser(): Promise<CurrentUser> {
  const { data } = await apiClient.get<CurrentUser>('/me');
  return data;
}

export async function deleteCurrentUser(): Promise<void> {
  await apiClient.delete('/me');
}

export async function getHandleAvailability(handle: string): Promise<HandleAvailability> {
  const { data } = await apiClient.get<HandleAvailability>(`/handles/${handle}`);
  return data;
}

export async function updateProfile(profile: UpdateProfileRequest): Promise<CurrentUser> {
  const { data } = await apiClient.put<CurrentUser>('/me/profile', profile);
  return data;
}

export async function setPassword(password: string): Promise<CurrentUser> {
  const { data } = await apiClient.put<CurrentUser>('/me/password', { password });
  return data;
}

export async function updateNotificationSettings(
  settings: NotificationSettings,
): Promise<CurrentUser> {
  const { data } = await apiClient.put<CurrentUser>('/me/notification-settings', settings);
  return data;
}
