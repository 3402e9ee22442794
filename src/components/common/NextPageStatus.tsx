import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../queries/usePagedQuery';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Button } from './Button';

type Props = {
  query: PagedQuery<unknown>;
};

export function NextPageStatus({ query }: Props) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.text} style={styles.status} />
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.status}>
      <AppText variant="caption" color="textSecondary">
        The rest didn't load.
      </AppText>
      <Button
        label="Retry"
        variant="secondary"
        size="compact"
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
