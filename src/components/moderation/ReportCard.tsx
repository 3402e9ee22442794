import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { ReportGroup } from '../../types/api.generated';
import { formatCount } from '../../utils/format';
import { getGroupTitle } from '../../utils/moderationLabels';
import { REASON_LABELS } from '../../utils/reportLabels';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Evidence } from './Evidence';
import { ModerationActionButton } from './ModerationActionButton';
import { ModerationHistory } from './ModerationHistory';
import { ReportDetailSheet } from './ReportDetailSheet';
import { ReportSummary } from './ReportSummary';

type Props = {
  group: ReportGroup;
  /** Changes when the card moves up to where a resolved one was. */
  listIndex: number;
};

export function ReportCard({ group, listIndex }: Props) {
  const sheet = useDisclosure();
  const { preview } = group;
  const hasExcerpt = preview !== null && preview.kind !== 'voice';
  const newestNote = group.reports.find((report) => report.note)?.note;

  return (
    <View role="group" aria-label={getGroupTitle(group)} style={styles.card}>
      <ReportSummary group={group} onPress={sheet.open} />
      {!hasExcerpt && <Evidence preview={preview} />}
      <View style={styles.row}>
        {group.reasonCounts.map(({ reason, count }) => (
          <Badge
            key={reason}
            label={`${REASON_LABELS[reason]} ${formatCount(count)}`}
            background="surfaceMuted"
          />
        ))}
        {!!newestNote && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.note}>
            “{newestNote}”
          </AppText>
        )}
      </View>
      {group.history.length > 0 && <ModerationHistory entries={group.history} />}
      {group.availableActions.length > 0 && (
        <DoubleTapGuard key={listIndex} style={styles.row}>
          {group.availableActions.map((action) => (
            <ModerationActionButton key={action} group={group} action={action} />
          ))}
        </DoubleTapGuard>
      )}
      {sheet.isOpen && <ReportDetailSheet group={group} onClose={sheet.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  note: { flexShrink: 1 },
});
