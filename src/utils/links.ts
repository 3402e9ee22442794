import { toASCII } from 'punycode/';

/** The in-app browser accepts only a lower-case scheme. The rest of the link stays as entered. */
export function normalizeLinkScheme(url: string): string {
  return url.replace(/^https/i, 'https');
}

export function getLinkHost(url: string): string {
  // Expo's URL keeps a Unicode host, in which homoglyphs can imitate another shop.
  return toASCII(new URL(url).hostname.toLowerCase()).replace(/^www\./, '');
}
