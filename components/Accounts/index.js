export { AccountFilters } from './AccountFilters';
export { AccountList } from './AccountList';
export { AccountPanels } from './AccountPanels';
export { AddressBox } from './AddressBox';
export { ConfirmTaskSheet } from './ConfirmTaskSheet';
export { PortraitSheet } from './PortraitSheet';
export { ServerQrCode } from './ServerQrCode';
export { UserSheet } from './UserSheet';
