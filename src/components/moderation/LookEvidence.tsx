import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { PHOTO_ASPECT_RATIO, radii, spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { EvidenceImage } from './EvidenceImage';

type Props = Pick<Look, 'caption' | 'photos'>;

/** Links are selectable text, so that a moderator never opens a scam link by accident. */
export function LookEvidence({ caption, photos }: Props) {
  if (photos.length === 0) {
    return <AppText color="textSecondary">This look is no longer available</AppText>;
  }

  return (
    <>
      {!!caption && <AppText selectable>{caption}</AppText>}
      {photos.map((photo, photoIndex) => (
        <Fragment key={photo.id}>
          <EvidenceImage
            url={photo.url}
            alt={`Photo ${photoIndex + 1} of ${photos.length}`}
            contentFit="contain"
            style={[
              styles.photo,
              { aspectRatio: Math.max(photo.width / photo.height, PHOTO_ASPECT_RATIO) },
            ]}
          />
          {photo.tags.map((tag) => (
            <View key={tag.id} style={styles.tag}>
              <AppText variant="label">
                {joinDetails(tag.name, tag.brand, tag.priceText, tag.couponCode)}
              </AppText>
              <AppText selectable variant="caption" color="textSecondary">
                {tag.url}
              </AppText>
            </View>
          ))}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  tag: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
});
