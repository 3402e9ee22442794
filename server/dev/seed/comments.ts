import type { SeedStep } from './types.js';

export const seedComments: SeedStep = () => Promise.resolve();
