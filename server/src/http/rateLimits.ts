import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../auth/secrets.js';
import { ApiError, type ErrorCode } from './errors.js';

export function createRateLimits(pool: pg.Pool) {
  function createRateLimit(
    name: string,
    maxCount: number,
    windowSec: number,
    errorCode: ErrorCode = 'rate_limited',
  ) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: maxCount,
      duration: windowSec,
    });

    // Keys are hashed because they hold e-mail and IP addresses.
    return {
      /** Counts one use and throws a 429 past the limit. Call it outside any transaction. */
      async consume(key: string) {
        try {
          await limiter.consume(hashSecret(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new ApiError(
            429,
            errorCode,
            `${name} is limited to ${maxCount} per ${windowSec} s`,
            {
              retryAfterSec: Math.ceil(rejection.msBeforeNext / 1000),
            },
          );
        }
      },

      /** Reverts one `consume`. */
      async refund(key: string) {
        await limiter.reward(hashSecret(key));
      },
    };
  }

  return {
    failedSignIns: createRateLimit('failedSignIns', 10, 15 * secondsInMinute),
    signUpsPerIp: createRateLimit('signUpsPerIp', 100, secondsInHour),
    magicEmailsPerIp: createRateLimit('magicEmailsPerIp', 100, secondsInHour),
    magicEmailsPerAddress: createRateLimit('magicEmailsPerAddress', 3, 15 * secondsInMinute),
    failedMagicCodes: createRateLimit('failedMagicCodes', 10, secondsInDay, 'magic_code_locked'),
    commentsAndMessages: createRateLimit('commentsAndMessages', 60, secondsInMinute),
    uploads: createRateLimit('uploads', 300, secondsInHour),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
