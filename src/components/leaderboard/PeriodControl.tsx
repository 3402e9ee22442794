import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { textStyles } from '../../styles/typography';
import type { ScorePeriod } from '../../types/api.generated';

const LABELS = ['Weekly', 'All-time'];

// TalkBack reads a segment's test id as its label, and the library's types omit this prop.
const ANDROID_LABEL_PROPS = { testIDS: LABELS };

// The library's default weight would make Android replace the font with the system's bold one.
const FONT = { ...textStyles.label, fontWeight: 'normal' } as const;

type Props = {
  period: ScorePeriod;
  onChange: (period: ScorePeriod) => void;
};

export function PeriodControl({ period, onChange }: Props) {
  return (
    <SegmentedControl
      values={LABELS}
      selectedIndex={period === 'weekly' ? 0 : 1}
      onChange={({ nativeEvent }) =>
        onChange(nativeEvent.selectedSegmentIndex === 0 ? 'weekly' : 'alltime')
      }
      appearance="light"
      backgroundColor={colors.surfaceMuted}
      tintColor={colors.surface}
      fontStyle={{ ...FONT, color: colors.textSecondary }}
      activeFontStyle={{ ...FONT, color: colors.text }}
      sliderStyle={styles.slider}
      style={styles.control}
      {...ANDROID_LABEL_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    height: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.thumbnail,
  },
  slider: { borderRadius: radii.thumbnail - 2 },
});
