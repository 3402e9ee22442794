import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { MenuGroup } from '../common/MenuGroup';

type Props = {
  title: string;
  children: ReactNode;
};

export function SettingsSection({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
});
