export { AbsenceChip, AttendanceChip, LicenceChip } from './StatusChips';
