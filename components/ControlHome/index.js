export { ConcernNotificationNotice } from './ConcernNotificationNotice';
export { EventOverview } from './EventOverview';
export { GetStartedPanel } from './GetStartedPanel';
export { UpcomingEvents } from './UpcomingEvents';
