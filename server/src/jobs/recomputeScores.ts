import type { StorageContext } from '../context.js';
import { refreshFeedScores } from '../feed/feedScore.js';
import { recomputeLeaderboards } from '../leaderboard/snapshots.js';

export async function recomputeScores({ db }: StorageContext) {
  await recomputeLeaderboards(db);
  await refreshFeedScores(db);
}
