export { ConcernChips } from './ConcernChips';
export { ConcernDetails } from './ConcernDetails';
export { OwnConcernPanel } from './OwnConcernPanel';
export { UrgentConcernBanner } from './UrgentConcernBanner';
