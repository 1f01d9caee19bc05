import { Figures } from '../common';

const FIGURES = [
  { status: 'urgent', label: 'Urgent', tone: 'danger' },
  { status: 'open', label: 'Open', tone: 'caution' },
  { status: 'acknowledged', label: 'Acknowledged', tone: 'info' },
];

/** `inbox` is the result of useConcernInbox. Pressing a figure filters by it. */
export function InboxFigures({ inbox: { counts, filters, updateFilters } }) {
  const figures = FIGURES.map(({ status, ...figure }) => ({
    ...figure,
    value: counts[status],
    isSelected: filters.status === status,
    onPress: () => updateFilters({ status: filters.status === status ? null : status }),
  }));
  return <Figures figures={figures} />;
}
