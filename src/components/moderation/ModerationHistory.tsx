import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import type { ModerationHistoryEntry } from '../../types/api.generated';
import { ACTION_LABELS } from '../../utils/moderationLabels';
import { formatParticipant } from '../../utils/messages';
import { AppText } from '../common/AppText';

type Props = {
  entries: ModerationHistoryEntry[];
};

export function ModerationHistory({ entries }: Props) {
  return (
    <View style={styles.history}>
      {entries.map(({ id, action, moderator, createdAt }) => (
        <View key={id} style={styles.entry}>
          <AppText variant="captionStrong">
            {ACTION_LABELS[action].result} by {formatParticipant(moderator)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {format(createdAt, 'd MMM, HH:mm')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  history: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
