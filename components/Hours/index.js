export { HoursList } from './HoursList';
export { HoursSummary } from './HoursSummary';
export { IncompleteShiftSheet } from './IncompleteShiftSheet';
