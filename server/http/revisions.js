import { createRequire } from 'node:module';
import { getLondonDate } from '../../rules/time.js';
import { computeSha256 } from '../hashing.js';

// A topic is a cache invalidation key: an event id, a user id, or a name such as "licences".
// Each write increments its topics, and a polled route's ETag is derived from the sum of its own.

/** Every polled route depends on this topic and on the caller's user id. */
export const ORGANISATION_TOPIC = 'organisation';

const { version } = createRequire(import.meta.url)('../../package.json');

// Sharding avoids row lock contention between check-ins at one event. Ordering avoids deadlocks.
export const INCREMENT_REVISIONS_SQL = `
  insert into revisions ("orgId", topic, shard, "writeCount")
  select :orgId, topic, pg_backend_pid() % 16, 1
  from unnest(cast(:topics as text[])) as topic order by topic
  on conflict ("orgId", topic, shard) do update set "writeCount" = revisions."writeCount" + 1`;

/** One lookup per topic. With "topic = any(...)", the planner may scan all of the organisation's. */
export const buildRevisionSql = (orgIdSql, topicsSql) => `(
  select sum((
    select sum("writeCount") from revisions r where r."orgId" = ${orgIdSql} and r.topic = topic_name))
  from unnest(${topicsSql}) as topic_name)`;

export function computeEtag({ actor, now }, url) {
  const inputs = [version, actor.id, actor.role, url, getLondonDate(now), actor.revision];
  return `"${computeSha256(inputs.join(' ')).slice(0, 32)}"`;
}
