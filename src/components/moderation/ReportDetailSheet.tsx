import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/spacing';
import type { ReportGroup } from '../../types/api.generated';
import { getGroupTitle } from '../../utils/moderationLabels';
import { formatParticipant } from '../../utils/messages';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { MenuGroup } from '../common/MenuGroup';
import { ProfileLink } from '../common/ProfileLink';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { Evidence } from './Evidence';
import { ReportRow } from './ReportRow';

type Props = {
  group: ReportGroup;
  onClose: () => void;
};

export function ReportDetailSheet({ group, onClose }: Props) {
  const { reports, reportCount } = group;

  return (
    <Sheet title={getGroupTitle(group)} onClose={onClose}>
      <ProfileLink user={group.author} style={styles.author}>
        <Avatar user={group.author} size={32} />
        <AppText variant="captionStrong" color="textSecondary" style={styles.authorText}>
          From {formatParticipant(group.author)}, as reported
        </AppText>
      </ProfileLink>
      <Evidence preview={group.preview} />
      {group.earlierPreviews.map((preview, versionIndex) => (
        <Fragment key={versionIndex}>
          <SectionTitle>Earlier version</SectionTitle>
          <Evidence preview={preview} />
        </Fragment>
      ))}
      <SectionTitle>
        {reportCount > reports.length ? `Newest ${reports.length} reports` : 'Reports'}
      </SectionTitle>
      <MenuGroup>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </MenuGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  author: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  authorText: { flex: 1 },
});
