export { BoardFilters } from './BoardFilters';
export { BoardList } from './BoardList';
