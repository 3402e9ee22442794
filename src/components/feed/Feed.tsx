import { ScrollView, StyleSheet, View } from 'react-native';

import { useFeedCards } from '../../hooks/useFeedCards';
import { useFeedVoting } from '../../hooks/useFeedVoting';
import { sizes, spacing } from '../../styles/spacing';
import type { FeedMode } from '../../types/api.generated';
import { VoteButton } from '../look/VoteButton';
import { CardStack } from './CardStack';
import { FeedPlaceholder } from './FeedPlaceholder';
import { UndoButton } from './UndoButton';

type Props = {
  mode: FeedMode;
};

export function Feed({ mode }: Props) {
  const { looks, request, refresh } = useFeedCards(mode);
  const { recentVotes, voteOnLook, undoLastVote } = useFeedVoting(mode);
  const [topLook] = looks;
  const lastVote = recentVotes.at(-1);

  const placeholder = (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.placeholder}>
      <FeedPlaceholder mode={mode} request={request} onRefresh={refresh} />
    </ScrollView>
  );

  return (
    <View style={styles.feed}>
      <CardStack
        looks={looks}
        recentVotes={recentVotes}
        onVote={voteOnLook}
        placeholder={placeholder}
      />
      {(topLook ?? lastVote) && (
        <View style={styles.controls}>
          {topLook && (
            <VoteButton value="nothing" onVote={(value) => voteOnLook(topLook.id, value)} />
          )}
          <UndoButton lastVote={lastVote} onPress={undoLastVote} />
          {topLook && (
            <VoteButton value="thing" onVote={(value) => voteOnLook(topLook.id, value)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1, gap: spacing.md, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
  controls: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
