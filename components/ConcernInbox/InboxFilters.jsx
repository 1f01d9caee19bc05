import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { convertLabelsToOptions } from '../../utils/filterOptions';
import { FilterBar } from '../FilterBar';

const STATUS_OPTIONS = convertLabelsToOptions({ urgent: 'Urgent', ...CONCERN_STATUS_LABELS });

/** `inbox` is the result of useConcernInbox. */
export function InboxFilters({ inbox: { filters, updateFilters, categoryOptions, floorOptions } }) {
  const choices = [
    { name: 'status', label: 'Status', allLabel: 'Any status', options: STATUS_OPTIONS },
    { name: 'category', label: 'Category', allLabel: 'All categories', options: categoryOptions },
    { name: 'floorLabel', label: 'Floor', allLabel: 'All floors', options: floorOptions },
  ];
  return (
    <FilterBar
      searchLabel="Search concerns"
      choices={choices}
      filters={filters}
      onChange={updateFilters}
    />
  );
}
