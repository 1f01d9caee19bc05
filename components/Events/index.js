export { EventSheet } from './EventSheet';
export { TeamSheet } from './TeamSheet';
