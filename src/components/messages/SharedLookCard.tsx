import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { colors } from '../../styles/colors';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ControlText } from '../common/ControlText';
import { IconCircle } from '../common/IconCircle';
import { PhotoImage } from '../look/PhotoImage';
import { BUBBLE_RADIUS } from './bubbleStyles';

type Props = {
  /** Null when the reader may not see the look. */
  look: Look | null;
};

export function SharedLookCard({ look }: Props) {
  const navigation = useStackNavigation();
  const photo = look?.photos[0];

  if (!photo) {
    return (
      <View style={[styles.card, styles.unavailable]}>
        <IconCircle icon={CoatHangerIcon} background="surfaceMuted" />
        <AppText variant="caption" color="textSecondary" align="center">
          This look is no longer available
        </AppText>
      </View>
    );
  }

  return (
    <AppPressable
      accessibilityHint="Opens the shared look"
      onPress={() => navigation.push('LookDetail', { lookId: look.id })}
      style={styles.card}
    >
      <PhotoImage url={photo.thumbnailUrl} thumbhash={photo.thumbhash} style={styles.photo} />
      <View style={styles.details}>
        <ControlText variant="captionStrong">@{look.creator.handle}</ControlText>
        {!!look.caption && (
          <ControlText variant="caption" color="textSecondary">
            {look.caption}
          </ControlText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 202,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surface,
  },
  unavailable: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
