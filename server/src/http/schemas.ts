import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Bounds the storage of one visible character, which can have any number of combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Lower-cased, so that an id from a request compares equal to the same id from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** For output. PostgreSQL returns a Date for a column and a string inside nested JSON. */
export const timestampSchema = z.coerce.date<Date | string>().meta({ format: 'date-time' });

/** A string that PostgreSQL stores unchanged: no NUL character and no lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine((text) => !text.includes('\0') && text.isWellFormed(), {
    error: 'Remove the unsupported character',
    abort: true,
  });

/** Trimmed text, possibly empty, of at most `maxLength` grapheme clusters. */
export function createTextSchema(maxLength: number) {
  return storableStringSchema
    .trim()
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength,
      `Use ${maxLength} characters or fewer`,
    )
    .describe(`At most ${maxLength} grapheme clusters after trimming`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Absent, null and whitespace-only input all become null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}
