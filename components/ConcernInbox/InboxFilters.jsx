import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { Column, Figures, FilterButton, Row, SearchField } from '../common';

const FIGURES = [
  { status: 'urgent', label: 'Urgent', tone: 'danger' },
  { status: 'open', label: 'Open', tone: 'caution' },
  { status: 'acknowledged', label: 'Acknowledged', tone: 'info' },
];

const STATUS_OPTIONS = Object.entries({ urgent: 'Urgent', ...CONCERN_STATUS_LABELS }).map(
  ([value, label]) => ({ value, label }),
);

/** `inbox` is the result of useConcernInbox. */
export function InboxFilters({ inbox }) {
  const { filters, updateFilters, counts, categoryOptions, floorOptions } = inbox;
  const getFilterProps = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilters({ [name]: value }),
  });
  const figures = FIGURES.map(({ status, ...figure }) => ({
    ...figure,
    value: counts[status],
    isSelected: filters.status === status,
    onPress: () => updateFilters({ status: filters.status === status ? null : status }),
  }));

  return (
    <Column style={!inbox.isWide && styles.listHeader}>
      <Figures figures={figures} />
      <Row gap="sm" wraps>
        <SearchField
          label="Search words, post or name"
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
          label="Category"
          allLabel="All categories"
          options={categoryOptions}
          {...getFilterProps('category')}
        />
        {floorOptions.length > 1 && (
          <FilterButton
            label="Floor"
            allLabel="All floors"
            options={floorOptions}
            {...getFilterProps('floorLabel')}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: GAP.md },
  search: { flexGrow: 1, flexBasis: 280 },
});
