export { StoredPdf } from './StoredPdf';
