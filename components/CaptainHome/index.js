export { CaptainDashboard } from './CaptainDashboard';
export { NoStewardsMessage } from './NoStewardsMessage';
