import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

const ACTIVATION_DELAY_MS = 400;

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Ignores touches just after mounting, for a control that appears where another was tapped. */
export function DoubleTapGuard({ children, style }: Props) {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      collapsable={false}
      aria-disabled={!isActive}
      style={[style, !isActive && styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
