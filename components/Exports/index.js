export { ExportButton } from './ExportButton';
export { ExportHistory } from './ExportHistory';
export { ExportOption } from './ExportOption';
export { SealPanel } from './SealPanel';
