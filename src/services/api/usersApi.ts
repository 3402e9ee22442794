import type { LookPage, Profile, UserPage } from '../../types/api.generated';
import { apiClient } from './apiClient';

export type FollowRelation = 'followers' | 'following';

export async function getProfile(userId: string): Promise<Profile> {
  const { data } = await apiClient.get<Profile>(`/users/${userId}`);
  return data;
}

export async function getUserLooks(userId: string, cursor?: string): Promise<LookPage> {
  const { data } = await apiClient.get<LookPage>(`/users/${userId}/looks`, { params: { cursor } });
  return data;
}

export async function getFollowList(
  userId: string,
  relation: FollowRelation,
  cursor?: string,
): Promise<UserPage> {
  const { data } = await apiClient.get<UserPage>(`/users/${userId}/${relation}`, {
    params: { cursor },
  });
  return data;
}

export async function searchUsers(query: string): Promise<UserPage> {
  const { data } = await apiClient.get<UserPage>('/users', { params: { query } });
  return data;
}
