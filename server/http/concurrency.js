import { limitFunction } from 'p-limit';

// Below the pool size, so that no single route can hold every database connection.
const ROUTE_CONCURRENCY = 10;

/**
 * Gives one route's database work its own queue. Without it, a burst on one route fills the pool's
 * FIFO queue, and each query of every other route waits behind the whole burst.
 */
export const limitConcurrency = (task) => limitFunction(task, { concurrency: ROUTE_CONCURRENCY });
