import type { Look, LookPhoto, ProductTag } from '../types/api.generated';

export type Product = {
  tag: ProductTag;
  photo: LookPhoto;
};

/** Lists a look's products once each. Tags with the same name and link are one product. */
export function listProducts(look: Look): Product[] {
  const productsByKey = new Map<string, Product>();
  for (const photo of look.photos) {
    for (const tag of photo.tags) {
      const key = JSON.stringify([tag.name.toLowerCase(), tag.url]);
      const listedProduct = productsByKey.get(key);
      const addsCoupon = tag.couponCode !== null && !listedProduct?.tag.couponCode;
      if (!listedProduct || addsCoupon) productsByKey.set(key, { tag, photo });
    }
  }
  return [...productsByKey.values()];
}

/** Returns what a screen reader says for a tag. */
export function describeTag(tag: ProductTag): string {
  return [tag.name, tag.brand, tag.priceText, tag.couponCode && 'has a code']
    .filter(Boolean)
    .join(', ');
}
