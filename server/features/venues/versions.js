import { prepareStatement } from '../../db/statements.js';

const insertVersions = prepareStatement(`
  insert into post_location_versions ("postId", "supersededAt", location)
  select "postId", :now, to_jsonb(p) from post_locations p
  where "orgId" = :orgId and :id in ("postId", "zoneId", "floorId")`);

/** Call before editing the post, zone or floor `id`, so that a late entry can read the old values. */
export const saveLocationVersions = ({ db, actor, now }, id) =>
  insertVersions(db, { orgId: actor.orgId, id, now });

/** SQL for the `post_locations` row of `postIdSql` at the instant `:at`, or null if unchanged since. */
export const buildPastLocationSql = (postIdSql) => `(
  select location from post_location_versions
  where "postId" = ${postIdSql} and "supersededAt" > :at
  order by "supersededAt", "versionNumber" limit 1)`;
