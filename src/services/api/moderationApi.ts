import type {
  ModerationActionRequest,
  ModerationSummary,
  ReportGroupPage,
  ReportGroupState,
} from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getReportGroupPage(
  state: ReportGroupState,
  cursor: string | undefined,
): Promise<ReportGroupPage> {
  const params = { state, cursor };
  const { data } = await apiClient.get<ReportGroupPage>('/moderation/reports', { params });
  return data;
}

export async function getModerationSummary(): Promise<ModerationSummary> {
  const { data } = await apiClient.get<ModerationSummary>('/moderation/summary');
  return data;
}

export async function createModerationAction(request: ModerationActionRequest): Promise<void> {
  await apiClient.post('/moderation/actions', request);
}
