import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLookWithPendingActions } from '../../hooks/usePendingActions';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { radii, sizes, spacing } from '../../styles/spacing';
import type { Look, VoteValue } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';
import { ProfileLink } from '../common/ProfileLink';
import { LookActions } from '../look/LookActions';
import { LookPhotos } from '../look/LookPhotos';
import { LookSafetyButton } from '../safety/LookSafetyButton';
import { ShopButton } from '../shop/ShopButton';

type Props = {
  serverLook: Look;
  onVote: (value: VoteValue) => void;
};

// Memoised, so that a swipe renders only the card that joins the stack.
export const FeedCardContent = memo(function FeedCardContent({ serverLook, onVote }: Props) {
  const navigation = useStackNavigation();
  const look = useLookWithPendingActions(serverLook);
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={styles.content}>
      <View style={styles.photos}>
        <LookPhotos look={look} onVote={onVote} />
        <ShopButton look={look} />
      </View>
      <View style={styles.actions}>
        <ProfileLink user={look.creator} style={styles.creator}>
          {!isNarrowScreen && <Avatar user={look.creator} size={34} />}
          <ControlText variant="bodyStrong">@{look.creator.handle}</ControlText>
        </ProfileLink>
        <LookActions look={look} />
        <LookSafetyButton look={look} />
      </View>
      <AppPressable
        aria-label={look.caption ? `Open look. ${look.caption}, more` : undefined}
        onPress={() => navigation.push('LookDetail', { lookId: look.id })}
        style={styles.caption}
      >
        {!!look.caption && <ControlText style={styles.captionText}>{look.caption}</ControlText>}
        <ControlText variant="label" color="textSecondary" style={styles.moreText}>
          {look.caption ? 'more' : 'Open look'}
        </ControlText>
      </AppPressable>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  photos: { flex: 1 },
  actions: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  creator: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    paddingHorizontal: 14,
    paddingBottom: 6,
  },
  captionText: { flex: 1 },
  moreText: { flexShrink: 0 },
});
