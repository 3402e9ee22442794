import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import type { VoteValue } from '../../types/api.generated';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';

type Props = {
  value: VoteValue;
  /** Omitted for the viewer's own look. */
  onVote?: (value: VoteValue) => void;
  count?: number;
  viewerVote?: VoteValue | null;
};

function getColorNames(value: VoteValue, viewerVote: VoteValue | null) {
  if (value === 'thing') {
    return {
      background: viewerVote === 'nothing' ? 'surfaceMuted' : 'accent',
      content: 'text',
    } as const;
  }
  if (viewerVote === 'nothing') return { background: 'text', content: 'textInverse' } as const;
  return { background: 'surfaceMuted', content: 'text' } as const;
}

export function VoteButton({ value, onVote, count, viewerVote = null }: Props) {
  const isSelected = value === viewerVote;
  const { background, content } = getColorNames(value, viewerVote);
  const ValueIcon = value === 'thing' ? StarFourIcon : XIcon;
  const ButtonIcon = isSelected ? CheckIcon : ValueIcon;
  const verdict = value.toUpperCase();
  const hasCount = count !== undefined;
  const hasIcon = !useIsNarrowScreen() || hasCount;
  const labelParts = [
    verdict,
    hasCount && formatQuantity(count, 'vote'),
    isSelected && 'your vote',
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!onVote}
      onPress={() => onVote?.(value)}
      style={[
        styles.button,
        hasCount && styles.compactButton,
        { backgroundColor: colors[background] },
      ]}
    >
      {hasIcon && (
        <View>
          <ButtonIcon
            size={hasCount ? 16 : 18}
            weight={ButtonIcon === StarFourIcon ? 'fill' : 'bold'}
            color={colors[content]}
          />
        </View>
      )}
      <ControlText variant={hasCount ? 'label' : 'bodyStrong'} color={content}>
        {hasCount ? `${verdict} ${formatCount(count)}` : verdict}
      </ControlText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  compactButton: { minHeight: sizes.touchTarget },
});
