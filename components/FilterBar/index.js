export { FilterBar } from './FilterBar';
export { FilterFigures } from './FilterFigures';
export { NoMatchesMessage } from './NoMatchesMessage';
