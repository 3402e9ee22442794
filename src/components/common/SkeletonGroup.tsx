import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup({ children, style }: Props) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </View>
  );
}
