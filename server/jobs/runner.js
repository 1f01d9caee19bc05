import { parseCronItems, run } from 'graphile-worker';
import { HOUR_MS } from '../../rules/time.js';
import { importModules } from '../importModules.js';
import { buildConnectionOptions } from './connection.js';

// Each module in tasks/ exports `name`, `runTask(payload, services)` and, optionally, a cron
// `schedule` in UTC.
const tasks = await importModules(new URL('./tasks/', import.meta.url));

export function buildRunnerOptions(services) {
  const taskList = {};
  for (const { name, runTask } of tasks) {
    taskList[name] = async (payload) => {
      await runTask(payload, services);
    };
  }
  return { ...buildConnectionOptions(services.settings.databaseUrl, services.log), taskList };
}

export function startJobRunner(services) {
  const cronItems = tasks
    .filter((task) => task.schedule)
    .map(({ name, schedule }) => ({
      task: name,
      match: schedule,
      // Runs a daily job at start-up if no server was running at its scheduled time.
      options: { backfillPeriod: 23 * HOUR_MS },
    }));
  return run({
    ...buildRunnerOptions(services),
    concurrency: 4,
    maxPoolSize: 5,
    parsedCronItems: parseCronItems(cronItems),
  });
}
