import { useState } from 'react';
import { LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { RotaHeaderActions, RotaWorkspace } from '../../components/Rota';
import { useRota } from '../../hooks/control/useRota';
import { useSelectedEvent } from '../../hooks/control/useSelectedEvent';

function RotaPage({ selection, query, actions, children }) {
  return (
    <Page title="Rota" isFullWidth scrolls={false} actions={actions}>
      <EventSelector selection={selection} />
      <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={76} />}>
        {children}
      </QueryBoundary>
    </Page>
  );
}

function EventRota({ selection }) {
  const rotaState = useRota(selection.event.id);
  const { query, rota } = rotaState;
  // The `sheet` prop of RotaSheet, or null.
  const [sheet, setSheet] = useState(null);
  const actions = query.data && <RotaHeaderActions rota={rota} onOpenSheet={setSheet} />;

  return (
    <RotaPage selection={selection} query={query} actions={actions}>
      {() => (
        <RotaWorkspace
          rotaState={rotaState}
          selection={selection}
          sheet={sheet}
          onOpenSheet={setSheet}
          onCloseSheet={() => setSheet(null)}
        />
      )}
    </RotaPage>
  );
}

export function Rota() {
  const selection = useSelectedEvent();
  // The key resets filters, selection and undo history when another event is chosen.
  if (selection.event) return <EventRota key={selection.event.id} selection={selection} />;
  return (
    <RotaPage selection={selection} query={selection.query}>
      {() => <NoEventMessage />}
    </RotaPage>
  );
}
