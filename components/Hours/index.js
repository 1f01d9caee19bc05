export { HoursList } from './HoursList';
