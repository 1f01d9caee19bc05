import { ACCOUNT_STATUSES, getAccountStatus } from '../../utils/accounts';
import { Chip } from '../common';

export function AccountStatusChip({ user }) {
  if (user.isPending) return <Chip label="Not sent yet" tone="info" />;
  return <Chip {...ACCOUNT_STATUSES[getAccountStatus(user)]} />;
}
