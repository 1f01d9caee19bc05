import { formatNumber } from '../../rules/schemas/fields';
import { ACCOUNT_STATUSES, ROLE_OPTIONS } from '../../utils/accounts';
import { FilterBar } from '../FilterBar';

export function AccountFilters({ countByStatus, ...barProps }) {
  const statusOptions = Object.entries(ACCOUNT_STATUSES).map(([value, { label }]) => ({
    value,
    label: `${label} (${formatNumber(countByStatus[value])})`,
  }));
  const choices = [
    { name: 'role', label: 'Role', allLabel: 'All roles', options: ROLE_OPTIONS },
    { name: 'status', label: 'Status', allLabel: 'Any status', options: statusOptions },
  ];
  return <FilterBar searchLabel="Search name, e-mail or tabard" choices={choices} {...barProps} />;
}
