export { EventSelector } from './EventSelector';
export { NoEventMessage } from './NoEventMessage';
