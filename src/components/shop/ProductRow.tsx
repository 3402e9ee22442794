import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/format';
import type { Product } from '../../utils/products';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProductThumbnail } from '../look/ProductThumbnail';
import { ProductSheet } from './ProductSheet';

const NO_BREAK_SPACE = '\u00a0';

type Props = {
  product: Product;
  creatorHandle: string;
  style?: StyleProp<ViewStyle>;
};

export function ProductRow({ product: { tag, photo }, creatorHandle, style }: Props) {
  const productSheet = useDisclosure();
  const isNarrowScreen = useIsNarrowScreen();
  const details = joinDetails(tag.brand, tag.priceText?.replaceAll(' ', NO_BREAK_SPACE));

  return (
    <>
      <AppPressable onPress={productSheet.open} style={[styles.row, style]}>
        <ProductThumbnail photo={photo} position={tag} size={64} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {tag.name}
          </AppText>
          {!!details && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
        </View>
        {!!tag.couponCode && <Badge label="Code" icon={TicketIcon} />}
        {!isNarrowScreen && <CaretRightIcon size={18} color={colors.text} />}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
});
