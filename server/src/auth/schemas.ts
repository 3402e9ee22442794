import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { currentUserSchema } from '../users/schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .refine((email) => email.lastIndexOf('.') > email.indexOf('@'), INVALID_EMAIL_MESSAGE);

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countGraphemes(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => countGraphemes(password) <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer`,
  );

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const logInRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1, 'Enter your password') })
  .meta({ id: 'LogInRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });

export type Credentials = z.infer<typeof logInRequestSchema>;
