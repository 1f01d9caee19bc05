export { FloorSheet } from './FloorSheet';
export { PostSheet } from './PostSheet';
export { VenueSheet } from './VenueSheet';
export { ZoneSheet } from './ZoneSheet';
