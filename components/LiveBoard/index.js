export { AttendanceSheet } from './AttendanceSheet';
export { BoardList } from './BoardList';
export { BoardRow } from './BoardRow';
export { BoardRowSheet } from './BoardRowSheet';
export { EntryHistory } from './EntryHistory';
export { NoShiftsMessage } from './NoShiftsMessage';
