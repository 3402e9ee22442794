import { renderLayout } from './layout.js';
import { TOKEN_LIFETIME_MINUTES, type InspectedLink } from './tokens.js';

export const LANDING_PAGE_PATH = '/auth/magic/link';

const UNUSABLE_LINK_TITLES = {
  invalid: "This link doesn't work",
  used: 'This link was already used',
  expired: 'This link has expired',
};

/** The button opens the app for an unusable link too, because the app offers to send a new one. */
export function renderLandingPage(link: InspectedLink, token: string, appLinkUrl: string) {
  const button = {
    label: 'Open Swingtag',
    url: `${appLinkUrl}?token=${encodeURIComponent(token)}`,
  };
  if (link.state === 'valid') {
    return renderLayout({
      title: "You're one tap away",
      message: `Open the app to continue as ${link.email}.`,
      button,
      footnote: 'Swingtag on another device? Type the code from the e-mail there instead.',
    });
  }
  return renderLayout({
    title: UNUSABLE_LINK_TITLES[link.state],
    message: 'Open the app to ask for a new one.',
    button,
    footnote: `Each link works once, for ${TOKEN_LIFETIME_MINUTES} minutes.`,
  });
}
