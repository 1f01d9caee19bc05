export { FloorSwitcher } from './FloorSwitcher';
export { PlanView } from './PlanView';
