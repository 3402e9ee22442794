import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { IconCircle } from '../common/IconCircle';
import { gridStyles } from '../grid/gridStyles';
import { COVER_ASPECT_RATIO } from './CoverMosaic';

type Props = {
  onPress: () => void;
};

export function NewCollectionTile({ onPress }: Props) {
  return (
    <AppPressable onPress={onPress} style={gridStyles.cell}>
      <View style={styles.tile}>
        <IconCircle icon={PlusIcon} background="accent" />
        <ControlText variant="bodyStrong">New collection</ControlText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
