import { useState } from 'react';
import { ListItem, Panel } from '../common';
import { CancellationSheet } from './CancellationSheet';
import { CopyEventSheet } from './CopyEventSheet';
import { EditEventSheet } from './EditEventSheet';
import { PostponeSheet } from './PostponeSheet';

export function EventActions({ event }) {
  // The sheet keeps the `event` that it opened with, so an optimistic update does not alter it.
  const [sheet, setSheet] = useState(null);
  const openSheet = (Component) => setSheet({ Component, event });

  return (
    <>
      <Panel isList>
        <ListItem
          icon="copy-outline"
          title="Copy to other dates"
          subtitle="Teams, briefing, shifts and, if you like, people"
          onPress={() => openSheet(CopyEventSheet)}
        />
        {!event.cancelled && (
          <ListItem
            icon="calendar-outline"
            title="Postpone"
            subtitle="Change the date or the start time"
            onPress={() => openSheet(PostponeSheet)}
          />
        )}
        <ListItem
          icon="create-outline"
          title="Rename or archive"
          onPress={() => openSheet(EditEventSheet)}
        />
        {event.cancelled ? (
          <ListItem
            icon="refresh"
            title="Reinstate event"
            onPress={() => openSheet(CancellationSheet)}
          />
        ) : (
          <ListItem
            icon="close-circle-outline"
            tone="danger"
            title="Cancel event"
            onPress={() => openSheet(CancellationSheet)}
          />
        )}
      </Panel>
      {sheet && <sheet.Component event={sheet.event} onClose={() => setSheet(null)} />}
    </>
  );
}
