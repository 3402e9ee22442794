import type { BlockedUserPage, CreateReportRequest } from '../../types/api.generated';
import { apiClient } from './apiClient';

export type ReportTarget = Pick<CreateReportRequest, 'targetType' | 'targetId'>;

export async function createBlock(userId: string): Promise<void> {
  await apiClient.put(`/users/${userId}/block`);
}

export async function deleteBlock(userId: string): Promise<void> {
  await apiClient.delete(`/users/${userId}/block`);
}

export async function getBlockedUserPage(cursor: string | undefined): Promise<BlockedUserPage> {
  const { data } = await apiClient.get<BlockedUserPage>('/me/blocks', { params: { cursor } });
  return data;
}

export async function createReport(request: CreateReportRequest): Promise<void> {
  await apiClient.post('/reports', request);
}
