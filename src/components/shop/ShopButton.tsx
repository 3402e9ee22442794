import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { formatQuantity } from '../../utils/format';
import { listProducts } from '../../utils/products';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { Sheet } from '../common/Sheet';
import { ProductRow } from './ProductRow';

type Props = {
  look: Look;
};

/** Floats in the corner of a card's photo and opens Shop the look. */
export function ShopButton({ look }: Props) {
  const sheet = useDisclosure();
  const products = listProducts(look);
  if (products.length === 0) return null;

  return (
    <>
      <AppPressable
        aria-label={`Shop ${formatQuantity(products.length, 'product')}`}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={styles.pill}>
          <TagIcon size={18} weight="fill" color={colors.text} />
          <ControlText variant="label">Shop · {products.length}</ControlText>
        </View>
      </AppPressable>
      {sheet.isOpen && (
        <Sheet title="Shop the look" onClose={sheet.close}>
          <View style={styles.products}>
            {products.map((product) => (
              <ProductRow
                key={product.tag.id}
                product={product}
                creatorHandle={look.creator.handle}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, padding: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  products: { gap: spacing.sm },
});
