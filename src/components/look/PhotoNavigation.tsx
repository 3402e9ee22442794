import { LinearGradient } from 'expo-linear-gradient';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';

type Props = {
  photoCount: number;
  photoIndex: number;
  onChange: (photoIndex: number) => void;
};

export function PhotoNavigation({ photoCount, photoIndex, onChange }: Props) {
  const steps = [
    {
      label: 'Previous photo',
      StepIcon: CaretLeftIcon,
      targetIndex: photoIndex - 1,
      style: styles.previous,
    },
    {
      label: 'Next photo',
      StepIcon: CaretRightIcon,
      targetIndex: photoIndex + 1,
      style: styles.next,
    },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < photoCount);

  return (
    <>
      <LinearGradient
        colors={[colors.photoOverlayFaint, colors.transparent]}
        style={styles.indicator}
      >
        {Array.from({ length: photoCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index === photoIndex && styles.currentSegment]}
          />
        ))}
      </LinearGradient>
      {steps.map(({ label, StepIcon, targetIndex, style }) => (
        <AppPressable
          key={label}
          aria-label={label}
          onPress={() => onChange(targetIndex)}
          style={[styles.step, style]}
        >
          <View style={styles.stepCircle}>
            <StepIcon size={16} weight="bold" color={colors.textInverse} />
          </View>
        </AppPressable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    height: 48,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    pointerEvents: 'none',
  },
  segment: {
    flex: 1,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.photoOverlayGray,
  },
  currentSegment: { backgroundColor: colors.surface },
  step: {
    position: 'absolute',
    top: '30%',
    bottom: '30%',
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  previous: { left: 0 },
  next: { right: 0 },
  stepCircle: { padding: 6, borderRadius: radii.round, backgroundColor: colors.backdrop },
});
