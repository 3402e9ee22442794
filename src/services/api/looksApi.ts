import type { CreateLookRequest, Look, UpdateLookRequest } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getLook(lookId: string): Promise<Look> {
  const { data } = await apiClient.get<Look>(`/looks/${lookId}`);
  return data;
}

export async function createLook(request: CreateLookRequest): Promise<Look> {
  const { data } = await apiClient.post<Look>('/looks', request);
  return data;
}

export async function updateLook(lookId: string, request: UpdateLookRequest): Promise<Look> {
  const { data } = await apiClient.patch<Look>(`/looks/${lookId}`, request);
  return data;
}

export async function deleteLook(lookId: string): Promise<void> {
  await apiClient.delete(`/looks/${lookId}`);
}
