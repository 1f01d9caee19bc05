export { InboxFigures } from './InboxFigures';
export { InboxFilters } from './InboxFilters';
export { InboxList } from './InboxList';
export { NoConcernsMessage } from './NoConcernsMessage';
export { OtherEventsButton } from './OtherEventsButton';
