import { FilterFigures } from '../FilterBar';

/** `inbox` is the result of useConcernInbox. */
export function InboxFigures({ inbox: { counts, filters, updateFilters } }) {
  const figures = [
    { status: 'urgent', label: 'Urgent', value: counts.urgent, tone: 'danger' },
    { status: 'open', label: 'Open', value: counts.open, tone: 'caution' },
    { status: 'acknowledged', label: 'Acknowledged', value: counts.acknowledged, tone: 'info' },
  ];
  return <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />;
}
