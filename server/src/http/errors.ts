import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_input',
    'session_invalid',
    'credentials_invalid',
    'account_suspended',
    'profile_incomplete',
    'forbidden',
    'not_found',
    'id_conflict',
    'email_taken',
    'handle_taken',
    'body_too_large',
    'file_too_large',
    'file_empty',
    'image_too_large',
    'image_unsupported',
    'image_corrupt',
    'voice_unsupported',
    'voice_too_short',
    'media_expired',
    'look_limit_reached',
    'report_limit_reached',
    'rate_limited',
    'own_look_vote',
    'vote_withdrawal_expired',
    'magic_link_invalid',
    'magic_link_expired',
    'magic_link_used',
    'magic_code_invalid',
    'magic_code_locked',
    'verification_required',
    'collection_name_taken',
    'collection_read_only',
    'user_blocked',
    'own_content_report',
    'moderation_conflict',
    'database_unavailable',
    'mail_unavailable',
    'storage_unavailable',
    'internal_error',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('Technical description; never shown to users'),
      fields: z
        .record(z.string(), z.string())
        .optional()
        .describe('Inline text by input path, such as photos.0.tags.0.url'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

type ErrorDetails = {
  fields?: Record<string, string>;
  retryAfterSec?: number;
  cause?: unknown;
};

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

/** A missing resource and one that the viewer may not see are indistinguishable. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} ${id} does not exist or is not visible`);
  }
}

/** `fields` maps each invalid input path to the text that the app shows beside it. */
export class InvalidInputError extends ApiError {
  constructor(fields: Record<string, string>) {
    const problems = Object.entries(fields).map(([path, text]) => `${path}: ${text}`);
    super(400, 'invalid_input', `Invalid input. ${problems.join('; ')}`, { fields });
  }
}
