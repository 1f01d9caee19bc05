export { CurrentShiftPanel } from './CurrentShiftPanel';
export { ShiftDayList } from './ShiftDayList';
export { UserGreeting } from './UserGreeting';
