import { useState } from 'react';
import { EventPage } from '../../components/EventSelector';
import { RotaHeaderActions, RotaWorkspace } from '../../components/Rota';
import { useRota } from '../../hooks/control/useRota';
import { useSelectedEvent } from '../../hooks/control/useSelectedEvent';

function EventRota({ selection }) {
  const rotaState = useRota(selection.event.id);
  const { query, rota } = rotaState;
  // The `sheet` prop of RotaSheet, or null.
  const [sheet, setSheet] = useState(null);
  const actions = query.data && <RotaHeaderActions rota={rota} onOpenSheet={setSheet} />;

  return (
    <EventPage
      title="Rota"
      selection={selection}
      query={query}
      actions={actions}
      renderEvent={() => (
        <RotaWorkspace
          rotaState={rotaState}
          selection={selection}
          sheet={sheet}
          onOpenSheet={setSheet}
          onCloseSheet={() => setSheet(null)}
        />
      )}
    />
  );
}

export function Rota() {
  const selection = useSelectedEvent({ group: 'planning' });
  // The key resets filters, selection and undo history when another event is chosen.
  if (selection.event) return <EventRota key={selection.event.id} selection={selection} />;
  return <EventPage title="Rota" selection={selection} />;
}
