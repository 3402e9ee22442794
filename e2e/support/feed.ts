import type { Locator, Page } from '@playwright/test';

export const EMPTY_FEED_TITLE = "You've seen everything new";

/** The photo of the top feed card, or of Look detail. No other photo is in the accessibility tree. */
export function getLookPhoto(page: Page): Locator {
  return page.getByRole('button', { name: /^Look by @/ });
}

/** The top card's caption, which opens Look detail. */
export function getCaptionButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Open look/ });
}

export function getVoteButton(page: Page, verdict: 'THING' | 'NOTHING'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${verdict}(,|$)`) });
}
