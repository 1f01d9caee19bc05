export { ShiftFacts } from './ShiftFacts';
export { ShiftStatusPanel } from './ShiftStatusPanel';
