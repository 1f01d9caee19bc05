export { RotaHeaderActions } from './RotaHeaderActions';
export { RotaWorkspace } from './RotaWorkspace';
