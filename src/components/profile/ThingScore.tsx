import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { textStyles, type TextVariant } from '../../styles/typography';
import { formatCount, formatQuantity } from '../../utils/format';
import { ControlText } from '../common/ControlText';

type Props = {
  score: number;
  variant: TextVariant;
  color?: ColorName;
};

export function ThingScore({ score, variant, color = 'text' }: Props) {
  return (
    <View role="img" aria-label={formatQuantity(score, 'THING')} style={styles.score}>
      <StarFourIcon size={textStyles[variant].fontSize} weight="fill" color={colors[color]} />
      <ControlText variant={variant} color={color}>
        {formatCount(score)}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
