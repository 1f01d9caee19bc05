export { ConcernFormPage } from './ConcernFormPage';
