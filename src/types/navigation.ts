import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MagicPurpose, MagicSession } from './api.generated';

export type TabParams = {
  Feed: undefined;
  Leaderboard: undefined;
  Messages: undefined;
  OwnProfile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ProfileSetup: undefined;
  Suspended: undefined;
  MagicRequest: { email: string; purpose: MagicPurpose };
  MagicCode: { email: string; purpose: MagicPurpose };
  MagicLink: { token: string };
  SetPassword: Pick<MagicSession, 'isPasswordCleared'>;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LookDetail: { lookId: string };
  NewLook: undefined;
  TagProducts: undefined;
  EditLook: { lookId: string };

  UserProfile: { userId: string };
  EditProfile: undefined;
  FollowList: { userId: string; relation: 'followers' | 'following' };
  PeopleSearch: undefined;
  Collection: { collectionId: string };
  ThingLooks: undefined;

  Conversation: { conversationId: string };
  NewMessage: undefined;
  ReceivedComments: { commentId: string } | undefined;

  Settings: undefined;
  CommunityRules: undefined;
  BlockedUsers: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<keyof StackParams>
>;
