import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { MenuGroup } from '../common/MenuGroup';
import { SectionTitle } from '../common/SectionTitle';

type Props = {
  title: string;
  children: ReactNode;
};

export function SettingsSection({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
});
