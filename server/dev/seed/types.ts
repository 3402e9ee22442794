import type { AppContext } from '../../src/context.js';

/** The accounts and looks that later seed steps build on. */
export type DemoData = {
  /** `handle` is one from `accounts.ts`. */
  getUserId: (handle: string) => string;
  /** `name` is one from `assets/looks.json`. */
  getLookId: (name: string) => string;
  creatorIds: string[];
  /** Users without looks or an avatar. */
  voterIds: string[];
};

export type SeedStep = (context: AppContext, demoData: DemoData) => Promise<void>;
