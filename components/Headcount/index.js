export { CountDisplay } from './CountDisplay';
export { EarlierCounts } from './EarlierCounts';
export { Keypad } from './Keypad';
export { ZoneOccupancy } from './ZoneOccupancy';
