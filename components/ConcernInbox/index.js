export { InboxFigures } from './InboxFigures';
export { InboxFilters } from './InboxFilters';
export { InboxList } from './InboxList';
export { OtherEventsButton } from './OtherEventsButton';
