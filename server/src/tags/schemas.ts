import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  storableStringSchema,
} from '../http/schemas.js';

const MAX_PRODUCT_NAME_LENGTH = 80;
const MAX_BRAND_LENGTH = 60;
const MAX_PRICE_TEXT_LENGTH = 30;
const MAX_COUPON_CODE_LENGTH = 30;
const MAX_LINK_LENGTH = 2048;

// URL parsers disagree about backslashes and extra slashes, so the host must be unambiguous as typed.
const LINK_PATTERN = /^https:\/\/[^\s\p{Cc}/\\?#]+([/?#][^\s\p{Cc}]*)?$/iu;
const CREDENTIALS_PATTERN = /^https:\/\/[^/?#]*@/i;

const linkSchema = storableStringSchema
  .trim()
  .max(MAX_LINK_LENGTH, { error: `Use ${MAX_LINK_LENGTH} characters or fewer`, abort: true })
  .refine((link) => /^https:\/\//i.test(link), 'Link must start with https')
  .refine((link) => !CREDENTIALS_PATTERN.test(link), "Link can't include a user name or password")
  .refine((link) => LINK_PATTERN.test(link) && URL.parse(link) !== null, 'Enter a valid link');

const couponCodeSchema = z
  .string()
  .trim()
  .max(MAX_COUPON_CODE_LENGTH, `Use ${MAX_COUPON_CODE_LENGTH} characters or fewer`)
  .regex(/^[A-Za-z0-9-]*$/, 'Use only letters, numbers and dashes')
  .nullish()
  .transform((code) => code?.toUpperCase() || null);

const coordinateSchema = z
  .number()
  .min(0)
  .max(1)
  .describe('Fraction of the upright, uncropped photo');

export const tagInputSchema = z
  .object({
    id: idSchema
      .optional()
      .describe('When editing, the id of the tag to keep; any other id is ignored'),
    x: coordinateSchema,
    y: coordinateSchema,
    name: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH, 'Enter the product name'),
    url: linkSchema,
    brand: createOptionalTextSchema(MAX_BRAND_LENGTH),
    priceText: createOptionalTextSchema(MAX_PRICE_TEXT_LENGTH),
    couponCode: couponCodeSchema,
  })
  .meta({ id: 'ProductTagInput' });

export const productTagSchema = z
  .object({
    id: idSchema,
    x: z.number(),
    y: z.number(),
    name: z.string(),
    url: z.string(),
    brand: z.string().nullable(),
    priceText: z.string().nullable(),
    couponCode: z.string().nullable(),
  })
  .meta({ id: 'ProductTag' });

export const tagEventRequestSchema = z.object({
  kind: z.enum(['open_link', 'copy_code']).meta({ id: 'TagEventKind' }),
});

export const tagStatsSchema = z
  .object({ items: z.array(z.object({ tagId: idSchema, openCount: z.int(), copyCount: z.int() })) })
  .meta({ id: 'TagStats' });

export type TagInput = z.infer<typeof tagInputSchema>;
