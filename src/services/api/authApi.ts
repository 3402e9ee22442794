import type { CurrentUser, Session } from '../../types/api.generated';
import { apiClient } from './apiClient';

export type Credentials = { email: string; password: string };

export async function logIn(credentials: Credentials): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/login', credentials);
  return data;
}

export async function logOut(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function getCurrentUser(): Promise<CurrentUser> {
  const { data } = await apiClient.get<CurrentUser>('/me');
  return data;
}
