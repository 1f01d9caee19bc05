export { EventPage } from './EventPage';
export { EventSelector } from './EventSelector';
