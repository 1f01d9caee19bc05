import { StyleSheet } from 'react-native';
import { formatNumber } from '../../rules/schemas/fields';
import { ACCOUNT_STATUSES, ROLE_OPTIONS } from '../../utils/accounts';
import { FilterButton, Row, SearchField } from '../common';

export function AccountFilters({ filters, countByStatus, onChange, children }) {
  const statusOptions = Object.entries(ACCOUNT_STATUSES).map(([value, { label }]) => ({
    value,
    label: `${label} (${formatNumber(countByStatus[value])})`,
  }));
  return (
    <Row gap="sm" wraps>
      <SearchField
        label="Search name, e-mail or tabard"
        value={filters.searchText}
        onChange={(searchText) => onChange({ searchText })}
        style={styles.search}
      />
      <FilterButton
        label="Role"
        allLabel="All roles"
        options={ROLE_OPTIONS}
        value={filters.role}
        onChange={(role) => onChange({ role })}
      />
      <FilterButton
        label="Status"
        allLabel="Any status"
        options={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 340, flexShrink: 1 } });
