import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeSha256 } from '../hashing.js';
import { ApiError } from './errors.js';

const createRateLimitError = ({ msBeforeNext }) =>
  new ApiError('rate_limited', undefined, { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });

function createRateLimiter(db, { keyPrefix, points, windowMinutes }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration: windowMinutes * 60,
  });
  return {
    async consumePoint(key) {
      try {
        await limiter.consume(computeSha256(key));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
      }
    },
    refundPoint: (key) => limiter.reward(computeSha256(key)),
    async assertWithinLimit(key) {
      const usage = await limiter.get(computeSha256(key));
      if (usage?.remainingPoints === 0) throw createRateLimitError(usage);
    },
  };
}

/** Counters are stored in PostgreSQL, so all server processes share them. */
export const createRateLimiters = (db) => ({
  codesByEmail: createRateLimiter(db, { keyPrefix: 'code', points: 10, windowMinutes: 15 }),
  // A whole venue shares one IP address, so only failures count and the limit is high.
  failuresByIp: createRateLimiter(db, { keyPrefix: 'failure', points: 5000, windowMinutes: 5 }),
  requestsBySession: createRateLimiter(db, { keyPrefix: 'session', points: 600, windowMinutes: 5 }),
});
