import type { Leaderboard, ScorePeriod } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getLeaderboard(period: ScorePeriod): Promise<Leaderboard> {
  const { data } = await apiClient.get<Leaderboard>('/leaderboard', { params: { period } });
  return data;
}
