export { BriefingPanel } from './BriefingPanel';
export { EventActions } from './EventActions';
export { EventItem } from './EventItem';
export { EventList } from './EventList';
export { NewEventSheet } from './NewEventSheet';
export { StaffingPanel } from './StaffingPanel';
export { TeamSheet } from './TeamSheet';
export { TeamsPanel } from './TeamsPanel';
