import type { Comment, CommentPage, CreateCommentRequest } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getCommentPage(lookId: string, cursor?: string): Promise<CommentPage> {
  const { data } = await apiClient.get<CommentPage>(`/looks/${lookId}/comments`, {
    params: { cursor },
  });
  return data;
}

export async function createComment(
  lookId: string,
  request: CreateCommentRequest,
): Promise<Comment> {
  const { data } = await apiClient.post<Comment>(`/looks/${lookId}/comments`, request);
  return data;
}

export async function deleteComment(commentId: string): Promise<void> {
  await apiClient.delete(`/comments/${commentId}`);
}
