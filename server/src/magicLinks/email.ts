import type { MailMessage } from '../mail/mailer.js';
import { renderLayout } from './layout.js';
import type { MagicEmailRequest } from './schemas.js';
import { TOKEN_LIFETIME_MINUTES } from './tokens.js';

const TEXT_BY_PURPOSE = {
  sign_in: {
    title: 'Sign in to Swingtag',
    message: 'There are new looks to vote on. Open this link on your phone to get straight in.',
    buttonLabel: 'Sign in',
  },
  set_password: {
    title: 'Set your Swingtag password',
    message: "Open this link on your phone to confirm it's you, then choose a new password.",
    buttonLabel: 'Choose a password',
  },
};

const FOOTNOTE =
  `Use the link or the code once, within ${TOKEN_LIFETIME_MINUTES} minutes, and never share them. ` +
  "If you didn't ask for this e-mail, you can ignore it.";

export function renderMagicEmail({
  email,
  purpose,
  linkUrl,
  code,
}: MagicEmailRequest & { linkUrl: string; code: string }): MailMessage {
  const { title, message, buttonLabel } = TEXT_BY_PURPOSE[purpose];
  const button = { label: buttonLabel, url: linkUrl };
  return {
    to: email,
    subject: title,
    text: [message, linkUrl, `Or type this code in the app: ${code}`, FOOTNOTE].join('\n\n'),
    html: renderLayout({ title, message, button, code, footnote: FOOTNOTE }),
  };
}
