import type { SeedStep } from './types.js';

export const seedMessages: SeedStep = () => Promise.resolve();
