import { StackActions } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { PushPayload } from '../types/socketEvents';
import { navigationRef } from './navigationRef';

const VISIBILITY_MS = 5_000;

export type BannerContent = { payload: PushPayload; recipientId: string };

function createTargetAction({ target, actor }: PushPayload) {
  switch (target.kind) {
    case 'message':
      return StackActions.push('Conversation', { conversationId: target.conversationId });
    case 'comment':
      return StackActions.push('ReceivedComments', { commentId: target.commentId });
    case 'follower':
      return StackActions.push('UserProfile', { userId: actor.id });
  }
}

/** Shows a banner that opens the notification's target. */
export function showNotificationBanner(payload: PushPayload, recipientId: string): void {
  Toast.show({
    type: 'notification',
    props: { payload, recipientId } satisfies BannerContent,
    visibilityTime: VISIBILITY_MS,
    // The banner clears the status bar by itself.
    topOffset: 0,
    onPress() {
      Toast.hide();
      navigationRef.dispatch(createTargetAction(payload));
    },
  });
  AccessibilityInfo.announceForAccessibility(`${payload.title}: ${payload.body}`);
}
