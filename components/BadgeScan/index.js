export { ScanResult } from './ScanResult';
