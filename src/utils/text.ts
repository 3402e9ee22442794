import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counts grapheme clusters after trimming, as the server does. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}
