import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { CoverPhoto } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { SelectionMark } from '../common/SelectionMark';
import { PhotoImage } from '../look/PhotoImage';

export const PICKER_ROW_HEIGHT = 54;

type Props = {
  label: string;
  detail?: string;
  photo?: CoverPhoto;
  /** Shown while there is no photo. */
  icon: Icon;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
};

export function SavePickerRow({ label, detail, photo, icon: RowIcon, isSelected, onPress }: Props) {
  const isCheckbox = isSelected !== undefined;

  return (
    <AppPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        {photo ? (
          <PhotoImage
            url={photo.thumbnailUrl}
            thumbhash={photo.thumbhash}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <RowIcon size={22} color={colors.text} />
        )}
      </View>
      <View style={styles.text}>
        <ControlText variant="bodyStrong">{label}</ControlText>
        {!!detail && (
          <ControlText variant="caption" color="textSecondary">
            {detail}
          </ControlText>
        )}
      </View>
      {isCheckbox && <SelectionMark isSelected={isSelected} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: PICKER_ROW_HEIGHT,
    height: PICKER_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
});
