export { BriefingPanel } from './BriefingPanel';
export { EventActions } from './EventActions';
export { EventList } from './EventList';
export { NewEventSheet } from './NewEventSheet';
export { StaffingPanel } from './StaffingPanel';
export { TeamsPanel } from './TeamsPanel';
