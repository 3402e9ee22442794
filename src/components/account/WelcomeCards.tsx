import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import leftPhoto from '../../../assets/welcome/chore-jacket.jpg';
import rightPhoto from '../../../assets/welcome/leather-jacket.jpg';
import frontPhoto from '../../../assets/welcome/red-suit.jpg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { TagDot } from '../look/TagDot';
import { VoteStamp } from '../look/VoteStamp';

const CARD_SIZE = { width: 216, height: 324 };
const MAX_SCALE = 1.1;

/** Three fanned looks, scaled as one picture to the height that the screen leaves free. */
export function WelcomeCards() {
  const [size, handleLayout] = useLayoutSize();
  const scale = size && Math.min(size.height / CARD_SIZE.height, MAX_SCALE);

  return (
    <View aria-hidden style={styles.container} onLayout={handleLayout}>
      {scale !== null && (
        <View style={[styles.card, { transform: [{ scale }] }]}>
          <Image source={leftPhoto} style={[styles.card, styles.leftCard]} />
          <Image source={rightPhoto} style={[styles.card, styles.rightCard]} />
          <View style={[styles.card, styles.frontCard]}>
            <Image source={frontPhoto} style={styles.frontPhoto} />
          </View>
          <View style={styles.dot}>
            <TagDot color="accent" />
          </View>
          <View style={styles.stamp}>
            <VoteStamp value="thing" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  card: { ...CARD_SIZE, position: 'absolute', borderRadius: radii.card },
  leftCard: {
    transform: [{ translateX: -134 }, { translateY: 14 }, { rotate: '-10deg' }, { scale: 0.8 }],
  },
  rightCard: {
    transform: [{ translateX: 134 }, { translateY: 14 }, { rotate: '10deg' }, { scale: 0.8 }],
  },
  frontCard: { padding: spacing.xs, backgroundColor: colors.surface, boxShadow: shadows.raised },
  frontPhoto: { flex: 1, borderRadius: radii.card - spacing.xs },
  dot: { position: 'absolute', left: 98, top: 116 },
  stamp: {
    position: 'absolute',
    right: -64,
    bottom: 0,
    transform: [{ rotate: '-10deg' }, { scale: 0.64 }],
  },
});
