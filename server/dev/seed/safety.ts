import type { SeedStep } from './types.js';

export const seedSafety: SeedStep = () => Promise.resolve();
