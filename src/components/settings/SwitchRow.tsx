import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, shadows } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';
import { MenuRow } from '../common/MenuRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

type Props = {
  icon: Icon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ icon, label, isOn, onChange }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <AppPressable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <MenuRow
        icon={icon}
        label={label}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
