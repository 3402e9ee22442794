import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { StackDrag } from '../../hooks/useCardScale';
import type { RecentVote } from '../../stores/recentVotesStore';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSwipeHintStore } from '../../stores/swipeHintStore';
import { spacing } from '../../styles/spacing';
import type { Look, VoteValue } from '../../types/api.generated';
import { FeedCard, type StackCard } from './FeedCard';
import { FeedStatus } from './FeedStatus';

/** The third card has its photo decoded by the time a swipe reveals it. */
const MOUNTED_CARD_COUNT = 3;

type Props = {
  looks: Look[];
  /** These cards stay mounted, to finish their exit and to return on Undo. */
  recentVotes: RecentVote[];
  onVote: (lookId: string, value: VoteValue) => void;
  /** Shows when no card is left. */
  placeholder: ReactNode;
};

export function CardStack({ looks, recentVotes, onVote, placeholder }: Props) {
  const [size, handleLayout] = useLayoutSize();
  const stackDrag = useSharedValue<StackDrag>(null);
  const isHintVisible = useSwipeHintStore((state) => !state.isDismissed);

  const waitingCards = looks
    .slice(0, MOUNTED_CARD_COUNT)
    .map((look, index) => ({ look, coveringLookId: looks[index - 1]?.id }));
  const votedCards = recentVotes.map(({ look, value }) => ({ look, vote: value }));
  const cardsFromBottom: StackCard[] = [...votedCards, ...waitingCards].reverse();

  return (
    <View onLayout={handleLayout} style={styles.stack}>
      {looks.length === 0 && placeholder}
      {size &&
        cardsFromBottom.map((card) => (
          <FeedCard
            key={card.look.id}
            {...card}
            width={size.width}
            stackDrag={stackDrag}
            isHintVisible={isHintVisible}
            onVote={onVote}
          />
        ))}
      {looks.length > 0 && <FeedStatus isHintVisible={isHintVisible} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { zIndex: 1, flex: 1, marginHorizontal: spacing.sm },
});
