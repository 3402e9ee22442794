import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useProductActions } from '../../hooks/useProductActions';
import { spacing } from '../../styles/spacing';
import type { LookPhoto, ProductTag } from '../../types/api.generated';
import { getLinkHost } from '../../utils/links';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { ProductThumbnail } from '../look/ProductThumbnail';
import { CouponCard } from './CouponCard';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 30;

type Props = {
  tag: ProductTag;
  photo: LookPhoto;
  creatorHandle: string;
  onClose: () => void;
};

export function ProductSheet({ tag, photo, creatorHandle, onClose }: Props) {
  const { copyCouponCode, openShop } = useProductActions(tag);
  const thumbnailSize = useIsNarrowScreen() ? 64 : 104;

  const header = (
    <View style={styles.header}>
      <ProductThumbnail photo={photo} position={tag} size={thumbnailSize} />
      <View style={styles.details}>
        {!!tag.brand && (
          <AppText variant="bodyMedium" color="textSecondary">
            {tag.brand}
          </AppText>
        )}
        <AppText role="heading" variant={tag.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {tag.name}
        </AppText>
        {!!tag.priceText && <AppText variant="price">{tag.priceText}</AppText>}
      </View>
      <IconButton
        icon={XIcon}
        size={22}
        accessibilityLabel="Close"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );

  return (
    <Sheet title={tag.name} header={header} onClose={onClose}>
      {!!tag.couponCode && (
        <CouponCard
          couponCode={tag.couponCode}
          creatorHandle={creatorHandle}
          onCopy={copyCouponCode}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        Opens <AppText variant="captionStrong">{getLinkHost(tag.url)}</AppText>. Links and codes
        come from the creator, who may earn from them.
      </AppText>
      <Button label="Shop" icon={ArrowUpRightIcon} iconPosition="trailing" onPress={openShop} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: spacing.md },
  details: { flex: 1, alignSelf: 'center', gap: 2, paddingLeft: spacing.lg },
  closeButton: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
});
