import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes } from '../../styles/spacing';
import type { LookPhoto, ProductTag } from '../../types/api.generated';
import { describeTag } from '../../utils/products';
import {
  convertPositionToPoint,
  getPhotoFrame,
  isPointInside,
  type Size,
} from '../../utils/tagGeometry';
import { AppPressable } from '../common/AppPressable';
import { ProductSheet } from '../shop/ProductSheet';
import { TagDot } from './TagDot';
import { TagLabel } from './TagLabel';

type Props = {
  tag: ProductTag;
  photo: LookPhoto;
  creatorHandle: string;
  container: Size;
  hasLabel: boolean;
  /** Whether photo chevrons sit at the middle of the container's sides. */
  hasChevrons: boolean;
};

export function PhotoTag({ tag, photo, creatorHandle, container, hasLabel, hasChevrons }: Props) {
  const productSheet = useDisclosure();
  const point = convertPositionToPoint(tag, getPhotoFrame(photo, container));

  // A product that is cropped out stays reachable through Shop the look.
  if (!isPointInside(point, container)) return null;

  const isBesideChevron =
    hasChevrons && Math.abs(point.y - container.height / 2) < sizes.touchTarget;

  return (
    <>
      {hasLabel && (
        <TagLabel
          name={tag.name}
          priceText={tag.priceText}
          point={point}
          container={container}
          edgeInset={isBesideChevron ? sizes.touchTarget : undefined}
          onPress={productSheet.open}
        />
      )}
      <AppPressable
        aria-label={`Tag: ${describeTag(tag)}`}
        onPress={productSheet.open}
        style={[styles.dot, { left: point.x, top: point.y }]}
      >
        <TagDot color={tag.couponCode ? 'accent' : 'surface'} />
      </AppPressable>
      {productSheet.isOpen && (
        <ProductSheet
          tag={tag}
          photo={photo}
          creatorHandle={creatorHandle}
          onClose={productSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', margin: -sizes.touchTarget / 2 },
});
