export { ShiftBoundary } from './ShiftBoundary';
