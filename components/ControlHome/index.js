export { EventOverview } from './EventOverview';
export { GetStartedPanel } from './GetStartedPanel';
