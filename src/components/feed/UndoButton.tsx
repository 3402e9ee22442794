import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { StyleSheet, View } from 'react-native';

import type { RecentVote } from '../../stores/recentVotesStore';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { applyVote } from '../../utils/queuedActions';
import { getThingPercent } from '../../utils/votes';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { PhotoImage } from '../look/PhotoImage';

type Props = {
  lastVote: RecentVote | undefined;
  onPress: () => void;
};

/** Shows the last look and how everyone has voted on it. */
export function UndoButton({ lastVote, onPress }: Props) {
  if (!lastVote) {
    return (
      <AppPressable disabled aria-label="Undo" style={styles.button}>
        <ArrowCounterClockwiseIcon size={16} color={colors.iconMuted} />
        <ControlText variant="captionStrong" color="iconMuted">
          Undo
        </ControlText>
      </AppPressable>
    );
  }

  const [coverPhoto] = lastVote.look.photos;
  const thingPercent = getThingPercent(applyVote(lastVote.look, lastVote.value));
  const hasResult = thingPercent !== null;

  return (
    <AppPressable
      aria-label={`Undo. Last look: ${hasResult ? `${thingPercent}% THING` : 'New'}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.thumbnail}>
        {/* The full-size photo is already in the cache, so it also shows offline. */}
        {coverPhoto && (
          <PhotoImage
            url={coverPhoto.url}
            thumbhash={coverPhoto.thumbhash}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.thumbnailOverlay}>
          <ArrowCounterClockwiseIcon size={18} weight="bold" color={colors.textInverse} />
        </View>
      </View>
      <View style={styles.result}>
        <ControlText variant="captionStrong">{hasResult ? `${thingPercent}%` : 'New'}</ControlText>
        {hasResult && (
          <ControlText variant="micro" color="textSecondary">
            THING
          </ControlText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  thumbnail: { width: 34, height: 34, overflow: 'hidden', borderRadius: radii.round },
  thumbnailOverlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  result: { minWidth: 40, alignItems: 'center', paddingRight: spacing.xs },
});
