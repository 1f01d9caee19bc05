import { useState } from 'react';
import { formatCount } from '../../utils/text';
import { Button, SelectSheet } from '../common';

/** Each of `events` is `{ id, name, openCount }`. */
export function OtherEventsButton({ events, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  if (events.length === 0) return null;

  const totalCount = events.reduce((sum, event) => sum + event.openCount, 0);
  const options = events.map(({ id, name, openCount }) => ({
    value: id,
    label: name,
    description: formatCount(openCount, 'open concern'),
  }));
  return (
    <>
      <Button
        label={`${totalCount} open at ${events.length === 1 ? 'another event' : 'other events'}`}
        icon="warning"
        tone="caution"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title="Events with open concerns"
          options={options}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
