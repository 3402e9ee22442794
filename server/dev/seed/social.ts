import type { SeedStep } from './types.js';

export const seedSocial: SeedStep = () => Promise.resolve();
