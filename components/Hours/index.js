export { HoursList } from './HoursList';
export { IncompleteShiftSheet } from './IncompleteShiftSheet';
