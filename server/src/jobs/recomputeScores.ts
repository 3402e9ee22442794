import type { StorageContext } from '../context.js';
import { refreshFeedScores } from '../feed/feedScore.js';

export async function recomputeScores({ db }: StorageContext) {
  await refreshFeedScores(db);
}
