export { ShiftSheet } from './ShiftSheet';
