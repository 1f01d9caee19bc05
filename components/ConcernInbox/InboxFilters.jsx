import { StyleSheet } from 'react-native';
import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { FilterButton, Row, SearchField } from '../common';

const STATUS_OPTIONS = Object.entries({ urgent: 'Urgent', ...CONCERN_STATUS_LABELS }).map(
  ([value, label]) => ({ value, label }),
);

/** `inbox` is the result of useConcernInbox. */
export function InboxFilters({ inbox, style }) {
  const { filters, updateFilters, categoryOptions, floorOptions } = inbox;
  const getFilterProps = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilters({ [name]: value }),
  });

  return (
    <Row gap="sm" wraps style={style}>
      <SearchField
        label="Search concerns"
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
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 280 },
});
