import { getDistinctValues, groupBy, indexById } from '../../../rules/collections.js';
import { DEFAULT_PLAN_SIZE } from '../../../rules/plans.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { selectActiveConcerns, selectPastHeadcounts, selectPastLocations } from './pastQueries.js';
import { loadPastRows } from './pastRows.js';

const toPost = ({ postId, postName, zoneName, x, y, critical }) => ({
  id: postId,
  name: postName,
  zoneName,
  x,
  y,
  critical,
});

/** Floors with their posts. A floor's label and plan come from the last of its `locations`. */
async function loadPastFloors(db, locations) {
  const locationsByFloor = groupBy(locations, (location) => location.floorId);
  const planFileIds = getDistinctValues(locations.map((location) => location.planFileId));
  const [floorIds, plans] = await Promise.all([
    db('floors')
      .whereIn('id', [...locationsByFloor.keys()])
      .orderBy('createdAt')
      .pluck('id'),
    db('files')
      .whereIn('id', planFileIds)
      .whereNotNull('storedAt')
      .select('id', 'widthPx', 'heightPx'),
  ]);
  const plansById = indexById(plans);

  return floorIds.map((id) => {
    const floorLocations = locationsByFloor.get(id);
    const { floorLabel: label, planFileId } = floorLocations.at(-1);
    const { widthPx, heightPx } = plansById.get(planFileId) ?? DEFAULT_PLAN_SIZE;
    return { id, label, planFileId, widthPx, heightPx, posts: floorLocations.map(toPost) };
  });
}

/** The concerns of `bindings.eventId` that were open or acknowledged at `bindings.at`. */
export async function loadActiveConcerns(db, bindings) {
  const rows = await selectActiveConcerns(db, bindings);
  return rows.map(({ concern, ...row }) => ({ ...concern, ...row }));
}

/** The board as of `input.at`, built from the record's snapshots so that later edits cannot alter it. */
export async function getPastBoard(context) {
  const { db, actor, params, input } = context;
  const event = await getOrgRow(context, 'events', params.id);
  if (!isAdmin(actor)) throw new ApiError('forbidden', 'Only control can look back.');

  const bindings = { orgId: event.orgId, eventId: event.id, at: input.at };
  const locationRows = await selectPastLocations(db, bindings);
  const locations = new Map(locationRows.map(({ id, snapshot }) => [id, snapshot]));
  const [pastRows, floors, concerns, headcountRows] = await Promise.all([
    loadPastRows(db, bindings, locations),
    loadPastFloors(db, [...locations.values()]),
    loadActiveConcerns(db, bindings),
    selectPastHeadcounts(db, bindings),
  ]);
  const headcounts = headcountRows.map(({ detail, ...row }) => ({ ...detail, ...row }));
  const items = pastRows.map(({ row }) => row);
  const itemDetails = pastRows.map(({ details }) => details);
  return { at: input.at, items, itemDetails, floors, concerns, headcounts };
}
