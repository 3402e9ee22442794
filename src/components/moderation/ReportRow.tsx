import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/spacing';
import type { Report } from '../../types/api.generated';
import { formatRelativeTime, joinDetails } from '../../utils/format';
import { REASON_LABELS } from '../../utils/reportLabels';
import { formatParticipant } from '../../utils/messages';
import { AppText } from '../common/AppText';
import { ProfileLink } from '../common/ProfileLink';

type Props = {
  report: Report;
};

export function ReportRow({ report }: Props) {
  return (
    <View style={styles.row}>
      <AppText variant="label">{REASON_LABELS[report.reason]}</AppText>
      {!!report.note && <AppText selectable>“{report.note}”</AppText>}
      <ProfileLink user={report.reporter} style={styles.reporter}>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(formatParticipant(report.reporter), formatRelativeTime(report.createdAt))}
        </AppText>
      </ProfileLink>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: spacing.md },
  reporter: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
