import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ColorName, colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppText } from './AppText';

type Props = {
  title: string;
  message: string;
  background: ColorName;
  leading: ReactNode;
  action?: ReactNode;
};

export function Notice({ title, message, background, leading, action }: Props) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flexGrow: 1, flexBasis: 120 },
});
