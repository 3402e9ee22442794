import { z } from 'zod';
import { emailSchema, newPasswordSchema, sessionSchema } from '../auth/schemas.js';

export const CODE_LENGTH = 6;

const purposeSchema = z.enum(['sign_in', 'set_password']).meta({ id: 'MagicPurpose' });

const codeSchema = z
  .string()
  .transform((code) => code.replaceAll(/\D/g, ''))
  .pipe(z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code`));

export const magicEmailRequestSchema = z
  .object({ email: emailSchema, purpose: purposeSchema.default('sign_in') })
  .meta({ id: 'MagicEmailRequest' });

export const linkProofSchema = z.object({ token: z.string() }).meta({ id: 'MagicLinkProof' });

export const magicProofSchema = z
  .union([linkProofSchema, z.object({ email: emailSchema, code: codeSchema })], {
    error: `Send a token, or an e-mail address and its ${CODE_LENGTH}-digit code`,
  })
  .meta({ id: 'MagicProof' });

export const magicLinkPreviewSchema = z
  .object({ email: z.string() })
  .meta({ id: 'MagicLinkPreview' });

export const magicSessionSchema = z
  .object({
    ...sessionSchema.shape,
    purpose: purposeSchema,
    isPasswordCleared: z
      .boolean()
      .describe('Whether this first proof of the address removed a password set before it'),
  })
  .meta({ id: 'MagicSession' });

export const setPasswordRequestSchema = z
  .object({ password: newPasswordSchema })
  .meta({ id: 'SetPasswordRequest' });

export type MagicEmailRequest = z.infer<typeof magicEmailRequestSchema>;
export type MagicProof = z.infer<typeof magicProofSchema>;
