import { StyleSheet, View } from 'react-native';

import { castVote } from '../../stores/votes';
import { spacing } from '../../styles/spacing';
import type { Look, VoteValue } from '../../types/api.generated';
import { formatRelativeTime, joinDetails } from '../../utils/format';
import { getThingPercent } from '../../utils/votes';
import { AppText } from '../common/AppText';
import { ControlText } from '../common/ControlText';
import { OfflinePill } from '../common/OfflinePill';
import { ProductCarousel } from '../shop/ProductCarousel';
import { TagStatsPanel } from '../shop/TagStatsPanel';
import { HiddenLookNotice } from './HiddenLookNotice';
import { LookActions } from './LookActions';
import { SwipeablePhotos } from './SwipeablePhotos';
import { VoteButton } from './VoteButton';

type Props = {
  look: Look;
  isOwnLook: boolean;
};

/** Everything on Look detail between the header and the comments. */
export function LookOverview({ look, isOwnLook }: Props) {
  const thingPercent = getThingPercent(look);
  const hasTags = look.photos.some((photo) => photo.tags.length > 0);

  function changeVote(value: VoteValue) {
    if (value !== look.viewerVote) castVote(look.id, value);
  }

  const handleVote = isOwnLook ? undefined : changeVote;

  return (
    <View style={styles.container}>
      {look.hiddenReason && <HiddenLookNotice reason={look.hiddenReason} />}
      <SwipeablePhotos look={look} onVote={handleVote} />
      <View style={styles.voteButtons}>
        <VoteButton
          value="nothing"
          count={look.nothingCount}
          viewerVote={look.viewerVote}
          onVote={handleVote}
        />
        <VoteButton
          value="thing"
          count={look.thingCount}
          viewerVote={look.viewerVote}
          onVote={handleVote}
        />
      </View>
      <View style={styles.actions}>
        {!look.hiddenReason && <LookActions look={look} />}
        <ControlText variant="caption" color="textSecondary" align="right" style={styles.result}>
          {joinDetails(
            thingPercent === null ? null : `${thingPercent}% say THING`,
            formatRelativeTime(look.createdAt),
          )}
        </ControlText>
      </View>
      {!!look.caption && <AppText>{look.caption}</AppText>}
      {hasTags && <ProductCarousel look={look} />}
      {hasTags && isOwnLook && <TagStatsPanel look={look} />}
      <OfflinePill style={styles.offlinePill} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  voteButtons: { flexDirection: 'row', gap: spacing.sm },
  // The negative margins align the icons, not their touch targets, with the content.
  actions: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -10,
    marginVertical: -spacing.sm,
  },
  result: { flex: 1 },
  offlinePill: { zIndex: 1, top: spacing.xl },
});
