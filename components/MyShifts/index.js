export { CurrentShiftPanel } from './CurrentShiftPanel';
export { LicenceWarning } from './LicenceWarning';
export { ShiftDayList } from './ShiftDayList';
export { UserGreeting } from './UserGreeting';
