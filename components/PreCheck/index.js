export { PostCheckList } from './PostCheckList';
export { PostCheckSheet } from './PostCheckSheet';
export { PreCheckFormPage } from './PreCheckFormPage';
