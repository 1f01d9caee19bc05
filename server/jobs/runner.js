import { parseCronItems, run } from 'graphile-worker';
import { HOUR_MS } from '../../rules/time.js';
import { importModules } from '../importModules.js';
import { buildSharedOptions } from './connection.js';

// Runs a daily job at start-up if no server was running at its scheduled time.
const DEFAULT_BACKFILL_MS = 23 * HOUR_MS;

// Each module in tasks/ exports `name`, `runTask(payload, services)` and, optionally, a cron
// `schedule` in UTC and its `backfillMs`.
const tasks = await importModules(new URL('./tasks/', import.meta.url));

export function buildRunnerOptions(services, pgPool) {
  const taskList = {};
  for (const { name, runTask } of tasks) {
    taskList[name] = async (payload) => {
      await runTask(payload, services);
    };
  }
  return { ...buildSharedOptions(services.log), pgPool, taskList };
}

/** `events` is an EventEmitter for graphile-worker's events. The caller must close `pgPool`. */
export function startJobRunner(services, { pgPool, events }) {
  const cronItems = tasks
    .filter((task) => task.schedule)
    .map(({ name, schedule, backfillMs = DEFAULT_BACKFILL_MS }) => ({
      task: name,
      match: schedule,
      options: { backfillPeriod: backfillMs },
    }));
  return run({
    ...buildRunnerOptions(services, pgPool),
    events,
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  });
}
