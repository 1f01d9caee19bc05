export { AttendanceChip, LicenceChip } from './StatusChips';
