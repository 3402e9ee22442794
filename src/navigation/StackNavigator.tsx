import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { CollectionScreen } from '../screens/CollectionScreen';
import { CommunityRulesScreen } from '../screens/CommunityRulesScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { EditLookScreen } from '../screens/EditLookScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FollowListScreen } from '../screens/FollowListScreen';
import { LookDetailScreen } from '../screens/LookDetailScreen';
import { MagicCodeScreen } from '../screens/MagicCodeScreen';
import { MagicLinkScreen } from '../screens/MagicLinkScreen';
import { MagicRequestScreen } from '../screens/MagicRequestScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { NewLookScreen } from '../screens/NewLookScreen';
import { NewMessageScreen } from '../screens/NewMessageScreen';
import { PeopleSearchScreen } from '../screens/PeopleSearchScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ReceivedCommentsScreen } from '../screens/ReceivedCommentsScreen';
import { SetPasswordScreen } from '../screens/SetPasswordScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen';
import { TagProductsScreen } from '../screens/TagProductsScreen';
import { ThingLooksScreen } from '../screens/ThingLooksScreen';
import { UserProfileScreen } from '../screens/UserProfileScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { CurrentUser } from '../types/api.generated';
import type { StackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// On iOS 26 the back gesture covers the whole screen, where it would take horizontal drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function getAccountStage(user: CurrentUser | null) {
  if (!user) return 'signedOut';
  if (user.status === 'suspended') return 'suspended';
  return user.handle === null ? 'profileSetup' : 'active';
}

type Props = {
  user: CurrentUser | null;
};

// No screen is a native modal, because iOS would draw it above every sheet and toast.
export function StackNavigator({ user }: Props) {
  const stage = getAccountStage(user);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'profileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === 'active' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LookDetail" component={LookDetailScreen} />
          <Stack.Screen
            name="NewLook"
            component={NewLookScreen}
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
          <Stack.Screen name="TagProducts" component={TagProductsScreen} />
          <Stack.Screen name="EditLook" component={EditLookScreen} />
          <Stack.Screen name="UserProfile" component={UserProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FollowList" component={FollowListScreen} />
          <Stack.Screen name="PeopleSearch" component={PeopleSearchScreen} />
          <Stack.Screen name="Collection" component={CollectionScreen} />
          <Stack.Screen name="ThingLooks" component={ThingLooksScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="NewMessage" component={NewMessageScreen} />
          <Stack.Screen name="ReceivedComments" component={ReceivedCommentsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
        </>
      )}
      {/* Every stage has these screens. The key closes them when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="MagicRequest" component={MagicRequestScreen} />
        <Stack.Screen name="MagicCode" component={MagicCodeScreen} />
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        {user?.status === 'active' && (
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
