import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../services/api/errorMessages';
import {
  getConversation,
  getConversationPage,
  openConversation,
} from '../services/api/messagesApi';
import { queryClient } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../services/toast';
import type { Conversation, UserSummary } from '../types/api.generated';
import { type PagedData, usePagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

const MAX_RECENT_RECIPIENT_COUNT = 20;

function findListedConversation(conversationId: string): Conversation | undefined {
  const list = queryClient.getQueryData<PagedData<Conversation>>(queryKeys.conversationList);
  return list?.pages.flatMap((page) => page.items).find(({ id }) => id === conversationId);
}

export function useConversations() {
  return usePagedQuery(queryKeys.conversationList, getConversationPage);
}

/**
 * The users of the latest conversations, or undefined while they load. A fresh result is kept,
 * because a list that reordered after each message would move under the user's finger.
 */
export function useRecentRecipients(): UserSummary[] | undefined {
  const { data: conversations = [], isPending, isFetching } = useConversations();
  const [fixedRecipients, setFixedRecipients] = useState<UserSummary[]>();
  if (fixedRecipients || isPending) return fixedRecipients;

  const recipients = conversations
    .flatMap(({ user, canSend }) => (canSend ? user : []))
    .slice(0, MAX_RECENT_RECIPIENT_COUNT);
  if (!isFetching) setFixedRecipients(recipients);
  return recipients;
}

export function useConversation(conversationId: string) {
  return useScreenQuery({
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => getConversation(conversationId),
    initialData: () => findListedConversation(conversationId),
    initialDataUpdatedAt: 0,
  });
}

/** Gets or creates the conversation with the user whose id is passed to `mutate`. */
export function useOpenConversation() {
  return useMutation({
    mutationFn: openConversation,
    onSuccess: (conversation) => {
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
