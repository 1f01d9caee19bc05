export { TeamRoster } from './TeamRoster';
