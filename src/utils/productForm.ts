import { z } from 'zod';

import { createTextSchema } from './text';

const MAX_LINK_LENGTH = 2_048;
const MAX_PRODUCT_NAME_LENGTH = 80;
const MAX_BRAND_LENGTH = 60;
const MAX_PRICE_TEXT_LENGTH = 30;
const MAX_COUPON_CODE_LENGTH = 30;

// URL parsers repair whitespace, backslashes and extra slashes, which the API refuses.
function isWellFormedLink(link: string): boolean {
  return URL.canParse(link) && !/\s|^https:\/\/(\/|[^/?#]*\\)/i.test(link);
}

export const productFormSchema = z.object({
  url: createTextSchema(MAX_LINK_LENGTH)
    .regex(/^https:\/\//i, 'Link must start with https')
    .refine(
      (link) => !/^https:\/\/[^/?#]*@/i.test(link),
      "Link can't include a user name or password",
    )
    .refine(isWellFormedLink, 'Enter a valid link'),
  name: createTextSchema(MAX_PRODUCT_NAME_LENGTH).min(1, 'Enter the product name'),
  brand: createTextSchema(MAX_BRAND_LENGTH),
  priceText: createTextSchema(MAX_PRICE_TEXT_LENGTH),
  couponCode: createTextSchema(MAX_COUPON_CODE_LENGTH).regex(
    /^[A-Z0-9-]*$/,
    'Use only letters A–Z, numbers and dashes',
  ),
});

export type ProductFields = z.infer<typeof productFormSchema>;

export const BLANK_PRODUCT: ProductFields = {
  url: '',
  name: '',
  brand: '',
  priceText: '',
  couponCode: '',
};

/** Drops every other property of a tag, such as its id and position. */
export function getProductFields({
  url,
  name,
  brand,
  priceText,
  couponCode,
}: ProductFields): ProductFields {
  return { url, name, brand, priceText, couponCode };
}

export function isProductValid(product: ProductFields): boolean {
  return productFormSchema.safeParse(product).success;
}

export function isProductBlank(product: ProductFields): boolean {
  return Object.values(getProductFields(product)).every((text) => text.trim() === '');
}

/** Changes only a–z, because `toUpperCase` would silently turn an invalid "ß" into "SS". */
export function upperCaseCouponCode(text: string): string {
  return text.replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

/** Shop apps copy a sentence around the link. Text without a link is returned for the form to refuse. */
export function extractLink(text: string): string {
  return /https?:\/\/\S+/i.exec(text)?.[0] ?? text.trim();
}

/** Handles such a sentence from the system's Paste menu, and leaves typed text unchanged. */
export function removeTextBeforeLink(text: string): string {
  return /\shttps?:\/\/\S/i.test(text) ? extractLink(text) : text;
}
