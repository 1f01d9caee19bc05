import { getFileUrl } from '../../../rules/files.js';
import { prepareBulkInsert, prepareStatement } from '../../db/statements.js';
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

/**
 * Floor `:floorId`, or null columns if there is none; no row unless `:eventId` exists. `nearbyPosts`
 * are the candidates for findNearestPost: those within `:maxDistance` of `:x` and of `:y`.
 */
export const selectConcernFloor = prepareStatement(`
  select f.id, f.label, f."planFileId", f."widthPx", f."heightPx",
    f."venueId" = e."venueId" as "isAtEventVenue",
    (select coalesce(json_agg(post), '[]') from (
      select "postId", "postName", x, y from post_locations p
      where p."orgId" = :orgId and p."floorId" = f.id and not p.archived
        and greatest(abs(x - :x) * f."widthPx", abs(y - :y) * f."heightPx")
          <= cast(:maxDistance as float) * greatest(f."widthPx", f."heightPx")) post) as "nearbyPosts"
  from events e
  left join floors f on f.id = :floorId and f."orgId" = e."orgId"
  where e.id = :eventId and e."orgId" = :orgId`);

// prettier-ignore
export const insertConcerns = prepareBulkInsert('concerns', [
  'id', 'orgId', 'eventId', 'userId', 'reporterName', 'source', 'preCheckId', 'category',
  'description', 'urgent', 'photoFileId', 'floorId', 'floorLabel', 'planFileId', 'planWidthPx',
  'planHeightPx', 'x', 'y', 'postId', 'postName', 'lat', 'lng', 'createdAt', 'deviceAt',
  'receivedAt', 'clockFlag',
]);
