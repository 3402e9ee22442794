import { HandSwipeRightIcon } from 'phosphor-react-native/src/icons/HandSwipeRight';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingVoteCount } from '../../hooks/usePendingActions';
import { spacing } from '../../styles/spacing';
import { formatQuantity } from '../../utils/format';
import { OfflinePill } from '../common/OfflinePill';
import { StatusPill } from '../common/StatusPill';

type Props = {
  isHintVisible: boolean;
};

/** The pill over the top card: the offline state, or else the first-use hint. */
export function FeedStatus({ isHintVisible }: Props) {
  const isOnline = useIsOnline();
  const pendingVoteCount = usePendingVoteCount();

  if (isOnline && isHintVisible) {
    return (
      <View style={[styles.hint, styles.pill]}>
        <StatusPill icon={HandSwipeRightIcon} message="Right is THING, left is NOTHING" />
      </View>
    );
  }

  const message =
    pendingVoteCount > 0
      ? `Offline. ${formatQuantity(pendingVoteCount, 'vote')} will send later.`
      : 'Offline. You can keep voting.';
  return <OfflinePill message={message} style={styles.pill} />;
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: -spacing.sm, right: -spacing.sm, pointerEvents: 'none' },
  // Just above the Shop button, where it covers no face.
  pill: { bottom: 150 },
});
