import { upsertById } from '../../rules/collections';
import { DEFAULT_PLAN_SIZE } from '../../rules/plans';
import { applyUpdate, defineSaveAction, getActionRecord, isUnsentEdit } from './actionHelpers';
import { buildQueryString, definePastQuery } from './queryHelpers';

/** Venues that are unarchived or in use, with their unarchived `floors`, `zones` and `posts`. */
export const venuesQuery = { name: 'venues', getPath: () => '/venues?scope=current' };

export const pastVenuesQuery = definePastQuery('pastVenues', '/venues');

/** One page of a venue's archived floors, zones and posts. */
export const archivedLocationsQuery = {
  name: 'archivedLocations',
  getPath: ({ venueId, ...params }) => `/venues/${venueId}/archived?${buildQueryString(params)}`,
  isPersisted: false,
};

const mapFloors = (venues, transform) =>
  venues.map((venue) => ({ ...venue, floors: venue.floors.map(transform) }));

const mapZones = (venues, transform) =>
  mapFloors(venues, (floor) => ({ ...floor, zones: floor.zones.map(transform) }));

/** The venue, floor, zone or post with `id`. */
function findRecord(venues, id) {
  const floors = venues.flatMap((venue) => venue.floors);
  const zones = floors.flatMap((floor) => floor.zones);
  const posts = zones.flatMap((zone) => zone.posts);
  return [...venues, ...floors, ...zones, ...posts].find((record) => record.id === id);
}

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
  const post = { ...findRecord(venues, changes.id), ...changes };
  return mapZones(venues, (zone) => ({
    ...zone,
    posts:
      zone.id === post.zoneId
        ? upsertWithDefaults(zone.posts, post, { requiredTypeIds: [] })
        : zone.posts.filter(({ id }) => id !== post.id),
  }));
}

const createReducer = (upsertRecord) => (body, action) => {
  if (isUnsentEdit(action) && !findRecord(body.items, action.payload.id)) return body;
  return { ...body, items: upsertRecord(body.items, getActionRecord(action)) };
};

/** The payload of a floor or zone must include the parent's id, even for an edit. */
function defineLocationAction(path, upsertRecord) {
  const applyLocation = createReducer(upsertRecord);
  return defineSaveAction(path, {
    applyTo: { venues: applyLocation, pastVenues: applyLocation, archivedLocations: applyUpdate },
  });
}

export const venueActions = {
  saveVenue: defineSaveAction('/venues', {
    applyTo: { venues: createReducer(upsertVenue), pastVenues: applyUpdate },
  }),
  saveFloor: defineLocationAction('/floors', upsertFloor),
  saveZone: defineLocationAction('/zones', upsertZone),
  savePost: defineLocationAction('/posts', upsertPost),
};
