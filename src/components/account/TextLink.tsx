import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/spacing';
import { textStyles } from '../../styles/typography';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';

const TOUCH_PADDING = (sizes.touchTarget - textStyles.captionStrong.lineHeight) / 2;

type Props = {
  label: string;
  onPress: () => void;
};

/** Takes one line of text in the layout, and has a full-size touch target. */
export function TextLink({ label, onPress }: Props) {
  return (
    <AppPressable onPress={onPress} style={styles.link}>
      <ControlText variant="captionStrong">{label}</ControlText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
});
