import type { RateLimits } from '../../src/http/rateLimits.js';
import { context } from './server.js';

export async function consumeRateLimit(name: keyof RateLimits, key: string, useCount: number) {
  for (let index = 0; index < useCount; index++) await context.rateLimits[name].consume(key);
}
