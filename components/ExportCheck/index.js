export { FileCheckPanel } from './FileCheckPanel';
export { SealCheckPanel } from './SealCheckPanel';
