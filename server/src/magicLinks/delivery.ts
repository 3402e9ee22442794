import type { AppContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { renderMagicEmail } from './email.js';
import { LANDING_PAGE_PATH } from './landingPage.js';
import type { MagicEmailRequest } from './schemas.js';
import { createMagicToken, deleteMagicToken } from './tokens.js';

/** Never reads `users`, so neither the response nor its timing reveals who has an account. */
export async function sendMagicEmail(
  { config, db, mailer, rateLimits }: AppContext,
  request: MagicEmailRequest,
) {
  await rateLimits.magicEmailsPerAddress.consume(request.email);
  const { id, token, code } = await createMagicToken(db, request);
  const linkUrl = new URL(`${LANDING_PAGE_PATH}?token=${token}`, config.publicUrl).href;

  try {
    await mailer.send(renderMagicEmail({ ...request, linkUrl, code }));
  } catch (cause) {
    await deleteMagicToken(db, id);
    await rateLimits.magicEmailsPerAddress.refund(request.email);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message', {
      cause,
    });
  }
}
