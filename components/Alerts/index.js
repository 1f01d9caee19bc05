export { AlertBell } from './AlertBell';
export { AlertDay } from './AlertDay';
export { PermissionNotice } from './PermissionNotice';
