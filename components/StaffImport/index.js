export { ImportInstructions } from './ImportInstructions';
export { ImportReport } from './ImportReport';
