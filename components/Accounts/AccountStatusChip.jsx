import { ACCOUNT_STATUSES, getAccountStatus } from '../../utils/accounts';
import { Chip } from '../common';

export function AccountStatusChip({ user }) {
  if (user.isPending) return <Chip label="Unsent" tone="caution" icon="cloud-offline" />;
  return <Chip {...ACCOUNT_STATUSES[getAccountStatus(user)]} />;
}
