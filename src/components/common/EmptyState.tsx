import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { CardsIllustration } from './CardsIllustration';

type Props = {
  icon: Icon;
  title: string;
  message: string;
  /** `title` suits a state that fills the screen. */
  titleVariant?: 'heading' | 'title';
  /** Buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, titleVariant = 'heading', children }: Props) {
  return (
    <View style={styles.container}>
      <CardsIllustration icon={icon} />
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  message: { maxWidth: 270 },
  actions: { minWidth: 200, gap: spacing.xs, marginTop: spacing.md },
});
