export const excludeArchived = (records) => records.filter((record) => !record.archived);

const listArchived = (type, records) =>
  records
    .filter((record) => record.archived)
    .map(({ zones, posts, ...record }) => ({ ...record, type }));

/**
 * The archived floors, zones and posts of `venue`, each with its `type`. Omits the children of an
 * archived parent, as restoring them would have no visible effect.
 */
export function findArchivedLocations(venue) {
  const zones = excludeArchived(venue.floors).flatMap((floor) => floor.zones);
  const posts = excludeArchived(zones).flatMap((zone) => zone.posts);
  return [
    ...listArchived('floor', venue.floors),
    ...listArchived('zone', zones),
    ...listArchived('post', posts),
  ];
}

/** Replaces the archived floors, zones and posts of `venue` with their number, `pastCount`. */
export const omitArchivedLocations = (venue) => ({
  ...venue,
  pastCount: findArchivedLocations(venue).length,
  floors: excludeArchived(venue.floors).map((floor) => ({
    ...floor,
    zones: excludeArchived(floor.zones).map((zone) => ({
      ...zone,
      posts: excludeArchived(zone.posts),
    })),
  })),
});
