import { getFileUrl } from '../../../rules/files.js';
import { prepareStatement } from '../../db/statements.js';
import { buildWorksEventSql } from '../events/access.js';

/** Separate from the event's topic, so that check-ins do not invalidate the concern lists. */
export const CONCERNS_TOPIC = 'concerns';

const MAX_OWN_CONCERNS = 100;
const MAX_OPEN_CONCERNS = 500;

/** Returns `(context, bindings) => concerns` for the caller's organisation and `filterSql`. */
function prepareConcernQuery(filterSql) {
  const selectRows = prepareStatement(`
    select c.*, c."createdAt" as "occurredAt", c.updates -> -1 ->> 'note' as note,
      e.name as "eventName", u.name as "authorName", u."tabardNumber" as "authorTabardNumber",
      case when :role = 'admin' then u.phone end as "authorPhone"
    from concerns c
    join events e on e.id = c."eventId"
    join users u on u.id = c."userId"
    where c."orgId" = :orgId and ${filterSql}`);

  return async ({ db, actor: { id: userId, orgId, role } }, bindings) => {
    const rows = await selectRows(db, { userId, orgId, role, ...bindings });
    return rows.map((row) => Object.assign(row, { photoUrl: getFileUrl(row.photoFileId) }));
  };
}

export const selectConcernById = prepareConcernQuery('c.id = :id');

export const selectEventConcerns = prepareConcernQuery(`
  c."eventId" = :eventId and (:role = 'admin' or c."userId" = :userId
    or (:role = 'captain' and ${buildWorksEventSql(':eventId')}))
  order by c."createdAt", c.id`);

export const selectOwnConcerns = prepareConcernQuery(`
  c."userId" = :userId and (c."createdAt" >= :since or c.status in ('open', 'acknowledged'))
  order by c."createdAt" desc, c.id limit ${MAX_OWN_CONCERNS}`);

export const selectOpenConcerns = prepareStatement(`
  select c.id, c."eventId", e.name as "eventName", c."userId", c.category, c.urgent, c."postName",
    c."floorLabel", c."createdAt"
  from concerns c
  join events e on e.id = c."eventId"
  where c."orgId" = :orgId and c.status = 'open'
  order by c.urgent desc, c."receivedAt" desc, c.id limit ${MAX_OPEN_CONCERNS}`);

// One JSON value parses several times faster than hundreds of rows.
const selectFloorPostsJson = prepareStatement(`
  select coalesce(json_agg(post), '[]') as posts from (
    select "postId", "postName", x, y from post_locations
    where "orgId" = :orgId and "floorId" = :floorId and not archived) post`);

export async function selectFloorPosts({ db, actor }, floorId) {
  const [{ posts }] = await selectFloorPostsJson(db, { orgId: actor.orgId, floorId });
  return posts;
}
