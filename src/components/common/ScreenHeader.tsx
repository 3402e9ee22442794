import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { sizes, spacing } from '../../styles/spacing';
import { ControlText } from './ControlText';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { icon: ArrowLeftIcon, accessibilityLabel: 'Back' },
  close: { icon: XIcon, accessibilityLabel: 'Close' },
};

type Props = {
  /** A `tab` header has a larger title and no exit button. */
  variant?: 'back' | 'close' | 'tab';
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  /** Secondary text at the trailing edge. */
  detail?: string;
  actions?: ReactNode;
};

export function ScreenHeader({ variant = 'back', title, children, detail, actions }: Props) {
  const navigation = useStackNavigation();
  const isTab = variant === 'tab';

  return (
    <View style={styles.header}>
      {!isTab && <IconButton {...EXIT_BUTTONS[variant]} onPress={() => navigation.goBack()} />}
      <View style={[styles.content, isTab && styles.tabContent]}>
        {!!title && (
          <ControlText role="heading" variant={isTab ? 'title' : 'heading'}>
            {title}
          </ControlText>
        )}
        {children}
      </View>
      {!!detail && (
        <ControlText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </ControlText>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  content: { flex: 1, flexDirection: 'row', paddingLeft: 2, paddingRight: spacing.sm },
  tabContent: { paddingLeft: 10 },
  detail: { paddingRight: 10 },
});
