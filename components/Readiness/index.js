export { OutstandingList } from './OutstandingList';
export { SignOffList } from './SignOffList';
export { SignOffSheet } from './SignOffSheet';
