import { ApiError } from '../http/errors.js';

export function assertLookCreator(look: { id: string; creatorId: string }, userId: string) {
  if (look.creatorId !== userId) {
    throw new ApiError(403, 'forbidden', `User ${userId} is not the creator of look ${look.id}`);
  }
}
