import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../stores/composerStore';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';

type Props = {
  quote: Quote;
};

export function QuoteLine({ quote }: Props) {
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        @{quote.handle}: {quote.preview}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.accent },
});
