import { skipToken, useQuery } from '@tanstack/react-query';

import { useSocketEvent } from '../hooks/useSocketEvent';
import { useSocketRoom } from '../hooks/useSocketRoom';
import { isRefusal } from '../services/api/apiError';
import { createComment, deleteComment, getCommentPage } from '../services/api/commentsApi';
import { queryClient, refreshQueries, scheduleRefresh } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { updateCachedLook } from '../stores/lookCache';
import { stopClip } from '../stores/playbackStore';
import type { Comment, CreateCommentRequest } from '../types/api.generated';
import { type PagedData, usePagedQuery } from './usePagedQuery';

// The count has its own entry, because comments can be open for a look that no cache holds.
function getCountKey(lookId: string) {
  return [...queryKeys.comments(lookId), 'count'];
}

function setCommentCount(lookId: string, commentCount: number): void {
  queryClient.setQueryData(getCountKey(lookId), commentCount);
  updateCachedLook(lookId, (look) => ({ ...look, commentCount }));
}

function findCachedComment(lookId: string, commentId: string): Comment | undefined {
  const data = queryClient.getQueryData<PagedData<Comment>>(queryKeys.comments(lookId));
  return data?.pages.flatMap(({ items }) => items).find(({ id }) => id === commentId);
}

function updateCachedPages(
  lookId: string,
  update: (items: Comment[], pageIndex: number) => Comment[],
): void {
  queryClient.setQueryData<PagedData<Comment>>(queryKeys.comments(lookId), (data) => {
    const pages = data?.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
    return data && pages && { ...data, pages };
  });
}

/** The viewer's own comment arrives twice, as a response and as an event, in either order. */
function addCachedComment(comment: Comment): void {
  const { id, lookId } = comment;
  if (findCachedComment(lookId, id)) return;

  const queryKey = queryKeys.comments(lookId);
  const state = queryClient.getQueryState(queryKey);
  const commentCount = queryClient.getQueryData<number>(getCountKey(lookId));
  if (commentCount !== undefined) setCommentCount(lookId, commentCount + 1);
  updateCachedPages(lookId, (items, pageIndex) => (pageIndex === 0 ? [comment, ...items] : items));
  // A request that is in flight would replace the pages with ones that lack the comment.
  if (!state?.data) void scheduleRefresh(queryKey);
  else if (state.fetchStatus === 'fetching') void refreshQueries(queryKey);
}

/** The refetch corrects the count, and the replies that quoted the comment. */
function removeCachedComment(lookId: string, commentId: string): void {
  stopClip(findCachedComment(lookId, commentId)?.audioUrl);
  updateCachedPages(lookId, (items) => items.filter(({ id }) => id !== commentId));
  void refreshQueries(queryKeys.comments(lookId));
}

/** A look's comments, newest first, kept current through the socket. */
export function useComments(lookId: string) {
  useSocketRoom('look', lookId, () => void scheduleRefresh(queryKeys.comments(lookId)));
  useSocketEvent('comment:new', (comment) => {
    if (comment.lookId === lookId) addCachedComment(comment);
  });
  useSocketEvent('comment:deleted', (event) => removeCachedComment(event.lookId, event.commentId));

  return usePagedQuery(queryKeys.comments(lookId), async (cursor) => {
    const page = await getCommentPage(lookId, cursor);
    setCommentCount(lookId, page.commentCount);
    return page;
  });
}

/** Undefined until `useComments` has loaded a page. */
export function useCommentCount(lookId: string): number | undefined {
  return useQuery<number>({ queryKey: getCountKey(lookId), queryFn: skipToken }).data;
}

export async function postComment(lookId: string, request: CreateCommentRequest): Promise<void> {
  try {
    addCachedComment(await createComment(lookId, request));
  } catch (error) {
    // No event reports that the look was deleted or hidden.
    if (isRefusal(error)) void refreshQueries(queryKeys.comments(lookId), queryKeys.look(lookId));
    throw error;
  }
}

export async function removeComment({ id, lookId }: Comment): Promise<void> {
  await deleteComment(id);
  removeCachedComment(lookId, id);
}
