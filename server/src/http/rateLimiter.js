import { memoize } from 'lodash-es';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../lib/hmac.js';
import { Problem } from './problems.js';

export const SECONDS_PER_HOUR = 60 * 60;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/**
 * @typedef {{ name: string, points: number, durationSeconds: number }} Limit
 * @typedef {{ limit: Limit, key: string, cost?: number }} Counter
 */

function createRateLimitProblem(limit, retryAfterMs) {
  return new Problem(
    'rate_limited',
    `${limit.name} are limited to ${limit.points} in ${limit.durationSeconds} seconds`,
    { headers: { 'Retry-After': Math.ceil(retryAfterMs / 1000) } },
  );
}

/** Counts in PostgreSQL, so that the limits hold across processes. */
export function createRateLimiter(pool, appSecret) {
  const getStore = memoize(
    limit =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.points,
        duration: limit.durationSeconds,
      }),
  );

  // Keys contain e-mail addresses, IP addresses and user ids.
  function hashKey(key) {
    return computeHmac(appSecret, 'rate limit', key).toString('base64url');
  }

  /**
   * Increments the counters in order and throws at the first that exceeds its
   * limit, so that a refused request does not increment the later ones.
   * @param {Counter[]} counters
   */
  async function consumePoints(counters) {
    for (const { limit, key, cost = 1 } of counters) {
      try {
        await getStore(limit).consume(hashKey(key), cost);
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? createRateLimitProblem(limit, error.msBeforeNext)
          : error;
      }
    }
  }

  /**
   * Returns the result of `checkCredential` and counts the attempt when it is false.
   * The points are consumed first, so that parallel attempts cannot exceed a limit.
   */
  async function limitFailures(counters, checkCredential) {
    await consumePoints(counters);
    const isValid = await checkCredential();
    if (isValid) {
      await Promise.all(
        counters.map(({ limit, key }) => getStore(limit).reward(hashKey(key))),
      );
    }
    return isValid;
  }

  return { consumePoints, limitFailures };
}
