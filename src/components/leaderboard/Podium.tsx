import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import type { LeaderboardEntry } from '../../types/api.generated';
import { PodiumColumn } from './PodiumColumn';

export const PODIUM_SIZE = 3;

type Props = {
  entries: LeaderboardEntry[];
};

export function Podium({ entries: [first, second, third] }: Props) {
  return (
    <View style={podiumStyles.podium}>
      <PodiumColumn entry={second} />
      <PodiumColumn entry={first} />
      <PodiumColumn entry={third} />
    </View>
  );
}

export const podiumStyles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
