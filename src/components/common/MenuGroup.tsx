import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';

type Props = {
  children: ReactNode;
};

/** A panel of MenuRows with a hairline between each two. */
export function MenuGroup({ children }: Props) {
  return (
    <View style={styles.panel}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  separator: { height: 1, backgroundColor: colors.border },
});
