export const excludeArchived = (records) => records.filter((record) => !record.archived);

/** The floor's unarchived posts, each with `zoneName` and `floorId`. */
export const listFloorPosts = (floor) =>
  excludeArchived(floor.zones).flatMap((zone) =>
    excludeArchived(zone.posts).map((post) => ({
      ...post,
      zoneName: zone.name,
      floorId: floor.id,
    })),
  );

export const listVenuePosts = (venue) => excludeArchived(venue.floors).flatMap(listFloorPosts);
