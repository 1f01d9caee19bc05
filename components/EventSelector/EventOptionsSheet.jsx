import { useEventOptions } from '../../hooks/control/useEventOptions';
import { formatDate } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { PastRecordsFooter, SelectSheet } from '../common';

const toOption = (event) => ({
  value: event.id,
  label: event.name,
  description: joinParts(
    formatDate(event.date, 'EEE d MMM yyyy'),
    event.venueName,
    event.cancelled && 'Cancelled',
  ),
});

export function EventOptionsSheet({ selection, onClose }) {
  const { events, past, setSearchText } = useEventOptions(selection);
  const hasFooter = Boolean(past.loadMore) || !past.isLoaded;
  return (
    <SelectSheet
      title={past.isRequested ? 'Earlier events' : 'Event'}
      listKey={past.isRequested ? 'past' : 'current'}
      options={events.map(toOption)}
      value={selection.event?.id}
      emptyMessage="There are no recent or upcoming events."
      footer={hasFooter && <PastRecordsFooter past={past} subject="earlier events" />}
      isAlwaysSearchable={past.isRequested}
      isIncomplete={!past.isLoaded}
      onSearch={setSearchText}
      onChange={selection.selectEvent}
      onClose={onClose}
    />
  );
}
