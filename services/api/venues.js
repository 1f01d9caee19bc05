import { upsertById } from '../../rules/collections';
import { DEFAULT_PLAN_SIZE } from '../../rules/plans';
import { defineSaveAction, getActionRecord } from './actionHelpers';

/** Every venue, with nested `floors`, `zones` and `posts`. */
export const venuesQuery = { name: 'venues', getPath: () => '/venues' };

const mapFloors = (venues, transform) =>
  venues.map((venue) => ({ ...venue, floors: venue.floors.map(transform) }));

const mapZones = (venues, transform) =>
  mapFloors(venues, (floor) => ({ ...floor, zones: floor.zones.map(transform) }));

const listPosts = (venues) =>
  venues
    .flatMap((venue) => venue.floors)
    .flatMap((floor) => floor.zones)
    .flatMap((zone) => zone.posts);

const upsertWithDefaults = (items, record, defaults) =>
  upsertById(items, record).map((item) => ({ ...defaults, ...item }));

const upsertVenue = (venues, venue) => upsertWithDefaults(venues, venue, { floors: [] });

const upsertFloor = (venues, floor) =>
  venues.map((venue) => {
    if (venue.id !== floor.venueId) return venue;
    const floors = upsertWithDefaults(venue.floors, floor, { ...DEFAULT_PLAN_SIZE, zones: [] });
    return { ...venue, floors };
  });

const upsertZone = (venues, zone) =>
  mapFloors(venues, (floor) => {
    if (floor.id !== zone.floorId) return floor;
    return { ...floor, zones: upsertWithDefaults(floor.zones, zone, { posts: [] }) };
  });

// A post can move between zones, so it is also removed from every other zone.
function upsertPost(venues, changes) {
  const post = { ...listPosts(venues).find(({ id }) => id === changes.id), ...changes };
  return mapZones(venues, (zone) => ({
    ...zone,
    posts:
      zone.id === post.zoneId
        ? upsertWithDefaults(zone.posts, post, { requiredTypeIds: [] })
        : zone.posts.filter(({ id }) => id !== post.id),
  }));
}

/** The payload of a floor or zone must include the parent's id, even for an edit. */
const defineVenueAction = (path, upsertRecord) =>
  defineSaveAction(path, {
    applyTo: {
      venues: ({ items }, action) => ({ items: upsertRecord(items, getActionRecord(action)) }),
    },
  });

export const venueActions = {
  saveVenue: defineVenueAction('/venues', upsertVenue),
  saveFloor: defineVenueAction('/floors', upsertFloor),
  saveZone: defineVenueAction('/zones', upsertZone),
  savePost: defineVenueAction('/posts', upsertPost),
};
