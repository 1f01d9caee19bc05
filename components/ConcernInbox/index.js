export { InboxFilters } from './InboxFilters';
export { InboxList } from './InboxList';
export { OtherEventsButton } from './OtherEventsButton';
