export { FloorLayout } from './FloorLayout';
export { VenueEditors } from './VenueEditors';
export { VenueList } from './VenueList';
export { VenueSheet } from './VenueSheet';
