export { LockedBadge } from './LockedBadge';
export { UnlockedBadge } from './UnlockedBadge';
