import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { ChipTabs } from '../components/common/ChipTabs';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ReportGroupList } from '../components/moderation/ReportGroupList';
import { useOpenReportCount, useReportGroups } from '../queries/moderation';
import { spacing } from '../styles/spacing';
import type { ReportGroupState } from '../types/api.generated';
import { formatBadgeCount } from '../utils/format';

export function ModerationScreen() {
  const [state, setState] = useState<ReportGroupState>('open');
  const query = useReportGroups(state);
  const openCount = useOpenReportCount();
  const tabs = [
    { value: 'open', label: openCount > 0 ? `Open ${formatBadgeCount(openCount)}` : 'Open' },
    { value: 'resolved', label: 'Resolved' },
  ] as const;

  return (
    <Screen>
      <ScreenHeader title="Moderation" />
      <View style={styles.tabs}>
        <ChipTabs options={tabs} value={state} onChange={setState} />
      </View>
      <ReportGroupList key={state} state={state} query={query} />
      {query.data && <BottomOfflinePill />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
