import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { createTextSchema } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const MAGIC_CODE_LENGTH = 6;

export const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;
export const HANDLE_HINT = '3–20 letters, numbers or underscores';

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function normalizeMagicCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, MAGIC_CODE_LENGTH);
}

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid e-mail address')),
});

export const newPasswordFormSchema = z.object({
  password: z
    .string()
    .refine(
      (password) => countGraphemes(password) >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    )
    .refine(
      (password) => countGraphemes(password) <= MAX_PASSWORD_LENGTH,
      `Use ${MAX_PASSWORD_LENGTH} characters or fewer`,
    ),
});

export const signUpFormSchema = emailFormSchema.extend(newPasswordFormSchema.shape);

export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1, 'Enter your password'),
});

export const profileFormSchema = z.object({
  handle: z.string().regex(HANDLE_PATTERN, 'Use 3–20 letters (a–z), numbers or underscores'),
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name'),
  bio: createTextSchema(MAX_BIO_LENGTH),
  /** Undefined keeps the current avatar, and null removes it. */
  newAvatarUri: z.string().nullish(),
});

export type ProfileValues = z.infer<typeof profileFormSchema>;
