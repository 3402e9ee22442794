import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { openConversation } from '../services/api/messagesApi';
import { showErrorToast } from '../services/toast';
import { revalidateCard } from '../stores/feedLoader';
import { sendMessage } from '../stores/messageHistory';

export type ShareStatus = 'sending' | 'sent' | 'failed';

type Share = { messageId: string; status: ShareStatus };

/** Sends one look to any number of users. A retry reuses its message id, so it never sends twice. */
export function useLookSharing(lookId: string) {
  const [sharesByUserId, setSharesByUserId] = useState<Record<string, Share>>({});

  async function shareWithUser(userId: string): Promise<void> {
    const messageId = sharesByUserId[userId]?.messageId ?? randomUUID();
    const setStatus = (status: ShareStatus) =>
      setSharesByUserId((shares) => ({ ...shares, [userId]: { messageId, status } }));

    setStatus('sending');
    try {
      const conversation = await openConversation(userId);
      await sendMessage(conversation.id, { id: messageId, kind: 'look', lookId });
      setStatus('sent');
      AccessibilityInfo.announceForAccessibility('Look sent');
    } catch (error) {
      setStatus('failed');
      showErrorToast(getErrorMessage(error));
      if (hasErrorCode(error, 'not_found')) void revalidateCard(lookId);
    }
  }

  return { shareWithUser, getStatus: (userId: string) => sharesByUserId[userId]?.status };
}
