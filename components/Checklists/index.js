export { ChecklistList } from './ChecklistList';
export { ChecklistSheet } from './ChecklistSheet';
