import type { QuotedComment } from '../types/api.generated';
import { formatDuration, formatQuantity, joinDetails } from './format';

export const MAX_COMMENT_LENGTH = 500;

/** Returns the comment's text, or "Voice comment · 0:14". */
export function getCommentPreview({ body, durationSec }: QuotedComment): string {
  return body ?? joinDetails('Voice comment', formatDuration(durationSec ?? 0));
}

export function createQuote(comment: QuotedComment) {
  return { id: comment.id, handle: comment.author.handle, preview: getCommentPreview(comment) };
}

export function formatCommentsTitle(commentCount: number): string {
  return commentCount === 0 ? 'Comments' : formatQuantity(commentCount, 'comment');
}
