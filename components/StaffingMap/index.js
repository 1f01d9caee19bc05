export { LiveMap } from './LiveMap';
export { StaffingMap } from './StaffingMap';
