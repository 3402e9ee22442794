import { useEffect } from 'react';

import { COMMENT_SUMMARY_KEY, refreshInbox } from '../queries/unreadCounts';
import { showNotificationBanner } from '../services/notificationBanner';
import { refreshQueries, scheduleRefresh } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { connectSocket } from '../services/socket';
import { applyReadReceipt, cacheMessage } from '../stores/messageHistory';
import { refreshPushToken } from '../stores/notificationPermission';
import { isThreadOpen } from '../stores/openThreads';
import { removeUserContent } from '../stores/safety';
import { refreshSessionUser, useSessionStore } from '../stores/sessionStore';
import type { PushPayload } from '../types/socketEvents';
import { getThreadKey } from '../utils/threadKeys';
import { useCurrentUser } from './useCurrentUser';
import { useResumeEffect } from './useResumeEffect';
import { useSocketEvent } from './useSocketEvent';

function refreshReceivedComments(): void {
  void scheduleRefresh(queryKeys.receivedComments, COMMENT_SUMMARY_KEY);
}

function refetchMissedUpdates(): void {
  void refreshQueries(queryKeys.conversations, queryKeys.receivedComments, queryKeys.unreadCounts);
}

function isTargetOpen({ target }: PushPayload): boolean {
  if (target.kind === 'follower') return false;
  if (target.kind === 'comment') return isThreadOpen(getThreadKey('look', target.lookId));
  return isThreadOpen(getThreadKey('conversation', target.conversationId));
}

function handleNotification(payload: PushPayload, userId: string): void {
  if (payload.target.kind === 'follower') void scheduleRefresh(queryKeys.profile(userId));
  if (!isTargetOpen(payload)) showNotificationBanner(payload, userId);
}

/** Keeps the signed-in user's socket connected, and applies the events of their user room. */
export function useRealtimeUpdates(): void {
  const user = useCurrentUser();
  const token = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    if (token) return connectSocket(token, () => void refreshSessionUser());
  }, [token]);

  useResumeEffect(refetchMissedUpdates);
  useSocketEvent('connect', () => {
    refetchMissedUpdates();
    refreshPushToken();
  });

  useSocketEvent('message:new', (message) => {
    cacheMessage(message);
    refreshInbox();
  });
  useSocketEvent('message:read', (receipt) => {
    applyReadReceipt(receipt);
    refreshInbox();
  });
  useSocketEvent('message:refused', refetchMissedUpdates);
  useSocketEvent('comment:new', refreshReceivedComments);
  useSocketEvent('comment:deleted', refreshReceivedComments);
  useSocketEvent('user:unavailable', ({ userId }) => void removeUserContent(userId));
  useSocketEvent('notification:new', (payload) => handleNotification(payload, user.id));
}
