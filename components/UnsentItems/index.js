export { UnsentItem } from './UnsentItem';
