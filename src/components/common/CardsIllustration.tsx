import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors } from '../../styles/colors';

type Props = {
  icon: Icon;
};

export function CardsIllustration({ icon: CardIcon }: Props) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View aria-hidden style={[styles.container, isNarrowScreen && styles.smallContainer]}>
      <View style={[styles.card, styles.leftCard]} />
      <View style={[styles.card, styles.rightCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <CardIcon size={48} color={colors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 190, height: 164, alignSelf: 'center', alignItems: 'center' },
  // A transform does not change the layout, so the margins give back the height.
  smallContainer: { marginVertical: -32, transform: [{ scale: 0.6 }] },
  card: { position: 'absolute', width: 104, height: 140, borderRadius: 18 },
  leftCard: {
    backgroundColor: colors.surfaceMuted,
    transform: [{ translateX: -30 }, { translateY: 12 }, { rotate: '-12deg' }],
  },
  rightCard: {
    backgroundColor: colors.accentMuted,
    transform: [{ translateX: 30 }, { translateY: 12 }, { rotate: '12deg' }],
  },
  frontCard: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
});
