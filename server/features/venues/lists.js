import { compareByName, groupBy } from '../../../rules/collections.js';
import { getCurrentScopeStart, selectPage, selectScope } from '../../../rules/listScopes.js';
import { findArchivedLocations, omitArchivedLocations } from '../../../rules/venues.js';
import { getOrgRow, queryOrgRows } from '../../db/orgScope.js';
import { serialiseFloor } from './serialise.js';

function nestChildren(parents, propertyName, children, foreignKey) {
  const childrenByParent = groupBy(children, (child) => child[foreignKey]);
  return parents.map((parent) => ({
    ...parent,
    [propertyName]: childrenByParent.get(parent.id) ?? [],
  }));
}

/** Returns every venue with nested `floors`, `zones` and `posts`. */
async function loadVenues(context) {
  const selectSorted = async (table) =>
    (await queryOrgRows(context, table).orderBy('id')).sort(compareByName);
  const [venueRows, floorRows, zoneRows, posts] = await Promise.all([
    selectSorted('venues'),
    queryOrgRows(context, 'floors').orderBy('createdAt'),
    selectSorted('zones'),
    selectSorted('posts'),
  ]);
  const zones = nestChildren(zoneRows, 'posts', posts, 'zoneId');
  const floors = nestChildren(floorRows.map(serialiseFloor), 'zones', zones, 'floorId');
  return nestChildren(venueRows, 'floors', floors, 'venueId');
}

/** An archived venue stays current while a current event is at it. */
export async function listVenues(context) {
  const { now, input } = context;
  const venues = await loadVenues(context);
  const usedVenueIds = await queryOrgRows(context, 'events')
    .where('date', '>=', getCurrentScopeStart(now))
    .distinct()
    .pluck('venueId');
  return selectScope(input.scope ? venues.map(omitArchivedLocations) : venues, input, {
    isCurrent: ({ id, archived }) => !archived || usedVenueIds.includes(id),
  });
}

export async function listArchivedLocations(context) {
  const { id: venueId } = await getOrgRow(context, 'venues', context.params.id);
  const venue = (await loadVenues(context)).find(({ id }) => id === venueId);
  return selectPage(findArchivedLocations(venue), context.input);
}
