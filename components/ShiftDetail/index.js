export { AbsenceLink } from './AbsenceLink';
export { ShiftActions } from './ShiftActions';
export { ShiftFacts } from './ShiftFacts';
export { ShiftStatusPanel } from './ShiftStatusPanel';
