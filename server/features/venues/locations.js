import { queryOrgRows } from '../../db/orgScope.js';

/** Returns the venue's `post_locations` rows as a Map by post id. */
export async function loadPostLocations(context, venueId) {
  const locations = await queryOrgRows(context, 'post_locations').where({ venueId });
  return new Map(locations.map((location) => [location.postId, location]));
}
