import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { StyleSheet, View } from 'react-native';

import { useLookWithPendingActions } from '../../hooks/usePendingActions';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { colors } from '../../styles/colors';
import { PHOTO_ASPECT_RATIO, radii, spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { formatCount, formatQuantity, joinDetails } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { PhotoImage } from '../look/PhotoImage';
import { gridStyles } from './gridStyles';

const HIDDEN_BADGES = {
  under_review: { label: 'Under review', background: 'accent', color: 'text' },
  removed: { label: 'Removed', background: 'danger', color: 'textInverse' },
} as const;

type Props = {
  serverLook: Look;
};

export function LookTile({ serverLook }: Props) {
  const navigation = useStackNavigation();
  const look = useLookWithPendingActions(serverLook);
  const [photo] = look.photos;
  const hiddenBadge = look.hiddenReason && HIDDEN_BADGES[look.hiddenReason];

  return (
    <AppPressable
      aria-label={joinDetails(
        `Look by @${look.creator.handle}`,
        hiddenBadge?.label,
        formatQuantity(look.thingCount, 'THING'),
        look.caption,
      )}
      onPress={() => navigation.push('LookDetail', { lookId: look.id })}
      style={gridStyles.cell}
    >
      <View style={styles.tile}>
        {photo && (
          <PhotoImage
            url={photo.thumbnailUrl}
            thumbhash={photo.thumbhash}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hiddenBadge && (
          <View style={styles.hiddenOverlay}>
            <Badge icon={EyeSlashIcon} {...hiddenBadge} />
          </View>
        )}
        <Badge
          icon={StarFourIcon}
          label={formatCount(look.thingCount)}
          background="surface"
          style={styles.count}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  hiddenOverlay: {
    flex: 1,
    alignItems: 'flex-start',
    padding: spacing.sm,
    backgroundColor: colors.photoOverlayDark,
  },
  count: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
