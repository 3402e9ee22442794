import { useState } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors } from '../../styles/colors';
import type { Look, VoteValue } from '../../types/api.generated';
import { FittedPhoto } from './FittedPhoto';
import { PhotoNavigation } from './PhotoNavigation';
import { PhotoTag } from './PhotoTag';

const VOTE_ACTIONS = [
  { name: 'thing', label: 'Vote THING' },
  { name: 'nothing', label: 'Vote NOTHING' },
] as const;

type Props = {
  look: Look;
  /** Receives a screen reader's vote. Omitted for the viewer's own look. */
  onVote?: (value: VoteValue) => void;
};

/** A look's photos, one at a time, with their tags. Fills its parent. */
export function LookPhotos({ look, onVote }: Props) {
  const [container, handleLayout] = useLayoutSize();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [areTagsVisible, setAreTagsVisible] = useState(true);
  const photo = look.photos[photoIndex];
  const hasSeveralPhotos = look.photos.length > 1;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = VOTE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onVote?.(action.name);
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {photo && container && <FittedPhoto photo={photo} container={container} />}
      <Pressable
        role="button"
        aria-label={`Look by @${look.creator.handle}, photo ${photoIndex + 1} of ${look.photos.length}`}
        accessibilityHint={areTagsVisible ? 'Hides the product tags' : 'Shows the product tags'}
        accessibilityActions={onVote && VOTE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => setAreTagsVisible(!areTagsVisible)}
        style={StyleSheet.absoluteFill}
      />
      {hasSeveralPhotos && (
        <PhotoNavigation
          photoCount={look.photos.length}
          photoIndex={photoIndex}
          onChange={setPhotoIndex}
        />
      )}
      {areTagsVisible &&
        container &&
        photo?.tags.map((tag, tagIndex) => (
          <PhotoTag
            key={tag.id}
            tag={tag}
            photo={photo}
            creatorHandle={look.creator.handle}
            container={container}
            hasLabel={tagIndex === 0}
            hasChevrons={hasSeveralPhotos}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
});
