import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import type { ReportGroup } from '../../types/api.generated';
import { formatRelativeTime, joinDetails } from '../../utils/format';
import { getGroupTitle, getStatusLabel } from '../../utils/moderationLabels';
import { AppPressable } from '../common/AppPressable';
import { formatParticipant } from '../../utils/messages';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EvidenceImage } from './EvidenceImage';
import { PreviewExcerpt } from './PreviewExcerpt';

function getThumbnailUrl({ preview }: ReportGroup) {
  if (preview?.kind === 'look') return preview.photos[0]?.thumbnailUrl;
  return preview?.kind === 'profile' ? preview.avatarUrl : null;
}

type Props = {
  group: ReportGroup;
  onPress: () => void;
};

export function ReportSummary({ group, onPress }: Props) {
  const thumbnailUrl = getThumbnailUrl(group);
  const statusLabel = getStatusLabel(group);

  return (
    <AppPressable
      accessibilityHint="Shows the whole content and its reports"
      onPress={onPress}
      style={styles.summary}
    >
      {!!thumbnailUrl && <EvidenceImage url={thumbnailUrl} alt="" style={styles.thumbnail} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{getGroupTitle(group)}</AppText>
          {!!statusLabel && <Badge label={statusLabel} background="accentMuted" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(formatParticipant(group.author), formatRelativeTime(group.lastReportedAt))}
        </AppText>
        {group.preview && <PreviewExcerpt preview={group.preview} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
  thumbnail: {
    width: 88,
    height: 88,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
