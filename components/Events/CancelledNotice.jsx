import { useState } from 'react';
import { Notice } from '../common';
import { CancellationSheet } from './CancellationSheet';

/** Renders no notice unless `event` is cancelled. */
export function CancelledNotice({ event }) {
  // The sheet keeps the `event` that it opened with, so an optimistic update does not alter it.
  const [sheetEvent, setSheetEvent] = useState(null);
  return (
    <>
      {event.cancelled && (
        <Notice
          tone="caution"
          title="This event is cancelled"
          message="Its record is kept. Reinstate it to bring its shifts back."
          action={{ label: 'Reinstate', onPress: () => setSheetEvent(event) }}
        />
      )}
      {sheetEvent && <CancellationSheet event={sheetEvent} onClose={() => setSheetEvent(null)} />}
    </>
  );
}
