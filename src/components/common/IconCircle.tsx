import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/spacing';

type Props = {
  icon: Icon;
  background?: ColorName;
};

export function IconCircle({ icon: CircleIcon, background = 'surface' }: Props) {
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      <CircleIcon size={22} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
