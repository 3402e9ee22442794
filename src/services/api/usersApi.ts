import type { Profile } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getProfile(userId: string): Promise<Profile> {
  const { data } = await apiClient.get<Profile>(`/users/${userId}`);
  return data;
}
