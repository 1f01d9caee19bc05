export { PastBoard } from './PastBoard';
