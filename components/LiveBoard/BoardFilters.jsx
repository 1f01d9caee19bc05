import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../rules/attendance';
import { Column, Figures, FilterButton, Row, SearchField } from '../common';

const FIGURES = [
  { status: 'arrived', label: 'On post', tone: 'good' },
  { status: 'expected', label: 'Expected', tone: 'neutral' },
  { status: 'late', label: 'Late', tone: 'danger' },
  { status: 'open', label: 'Unfilled', tone: 'caution' },
];

const STATUS_OPTIONS = Object.entries({ ...STATUS_LABELS, open: 'Unfilled' }).map(
  ([value, label]) => ({ value, label }),
);

export function BoardFilters({ board }) {
  const { filters, updateFilters, statusCounts, teamOptions, zoneOptions } = board;
  const getFilterProps = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilters({ [name]: value }),
  });
  const figures = FIGURES.map(({ status, ...figure }) => ({
    ...figure,
    value: statusCounts[status],
    isSelected: filters.status === status,
    onPress: () => updateFilters({ status: filters.status === status ? null : status }),
  }));

  return (
    <Column>
      <Figures figures={figures} />
      <Row gap="sm" wraps>
        <SearchField
          label="Search name, post or tabard"
          style={styles.search}
          {...getFilterProps('searchText')}
        />
        <FilterButton
          label="Status"
          allLabel="Any status"
          options={STATUS_OPTIONS}
          {...getFilterProps('status')}
        />
        <FilterButton
          label="Team"
          allLabel="All teams"
          options={teamOptions}
          {...getFilterProps('teamId')}
        />
        <FilterButton
          label="Zone"
          allLabel="All zones"
          options={zoneOptions}
          {...getFilterProps('zoneId')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 300 } });
