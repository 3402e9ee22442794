import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { VoteValue } from '../../types/api.generated';
import { AppText } from '../common/AppText';

const HEIGHT = 68;
const TIP_WIDTH = 46;

const VARIANTS = {
  thing: { label: 'THING', background: 'accent', content: 'text' },
  nothing: { label: 'NOTHING', background: 'text', content: 'textInverse' },
} as const;

type Props = {
  value: VoteValue;
};

/** A verdict on the shape of a swing tag. */
export function VoteStamp({ value }: Props) {
  const { label, background, content } = VARIANTS[value];

  return (
    <View aria-hidden style={styles.stamp}>
      <Svg width={TIP_WIDTH} height={HEIGHT}>
        <Path
          fill={colors[background]}
          d="M46 0H32q-4 0-6.5 3L2 30q-3 4 0 8l23.5 27q2.5 3 6.5 3h14z"
        />
        <Circle fill={colors[content]} cx={30} cy={HEIGHT / 2} r={6.5} />
      </Svg>
      <View style={[styles.body, { backgroundColor: colors[background] }]}>
        <AppText variant="stamp" color={content} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { height: HEIGHT, flexDirection: 'row' },
  body: {
    justifyContent: 'center',
    // Overlaps the tip, so that no seam shows when the stamp is rotated.
    marginLeft: -1,
    paddingLeft: spacing.xs,
    paddingRight: 20,
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
  },
});
