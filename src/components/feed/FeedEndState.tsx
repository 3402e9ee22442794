import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useProfile } from '../../queries/profiles';
import type { FeedMode } from '../../types/api.generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const CONTENT_BY_MODE = {
  for_you: {
    message: 'New looks land here as soon as creators post them.',
    actionLabel: 'Post a look',
    routeName: 'NewLook',
  },
  following: {
    message: 'New looks land here as soon as the creators you follow post them.',
    actionLabel: 'Find more creators',
    routeName: 'PeopleSearch',
  },
} as const;

type Props = {
  mode: FeedMode;
  onRefresh: () => void;
};

export function FeedEndState({ mode, onRefresh }: Props) {
  const navigation = useStackNavigation();
  const { data: profile } = useProfile(useCurrentUser().id);
  const { message, actionLabel, routeName } = CONTENT_BY_MODE[mode];

  if (mode === 'following' && profile?.followingCount === 0) {
    return (
      <EmptyState
        icon={UsersIcon}
        titleVariant="title"
        title="Follow your favourites"
        message="Looks from the creators you follow land here, newest first."
      >
        <Button
          label="Find creators"
          icon={MagnifyingGlassIcon}
          onPress={() => navigation.navigate('PeopleSearch')}
        />
        <Button
          label="See the leaderboard"
          variant="plain"
          onPress={() => navigation.navigate('Tabs', { screen: 'Leaderboard' })}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={CoatHangerIcon}
      titleVariant="title"
      title="You've seen everything new"
      message={message}
    >
      <Button label="Refresh" icon={ArrowClockwiseIcon} onPress={onRefresh} />
      <Button label={actionLabel} variant="plain" onPress={() => navigation.navigate(routeName)} />
    </EmptyState>
  );
}
