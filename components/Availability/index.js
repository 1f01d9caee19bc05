export { AnswerList } from './AnswerList';
export { AnswerPanel } from './AnswerPanel';
export { AnswerSheet } from './AnswerSheet';
export { EventCalendar } from './EventCalendar';
