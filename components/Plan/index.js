export { FloorSwitcher } from './FloorSwitcher';
export { getPinColours } from './PlanPin';
export { PlanView } from './PlanView';
