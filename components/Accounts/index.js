export { UserSheet } from './UserSheet';
