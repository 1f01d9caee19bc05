export { LicenceList } from './LicenceList';
export { ReviewSheet } from './ReviewSheet';
