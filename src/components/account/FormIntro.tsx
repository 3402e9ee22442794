import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';

type Props = {
  title: string;
  message: string;
};

export function FormIntro({ title, message }: Props) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
});
