import { useWindowDimensions } from 'react-native';
import { useRotaList } from '../../hooks/control/useRotaList';
import { Column, VirtualList } from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { EmptyRota } from './EmptyRota';
import { getTileColumnCount, PostSlots } from './PostSlots';
import { SaveBar, SelectionBar } from './RotaActionBars';
import { RotaFilters } from './RotaFilters';
import { RotaNotices } from './RotaNotices';
import { RotaSheet } from './RotaSheet';
import { ZoneHeading } from './SectionHeadings';

const TILE_LINES_PER_ITEM = 4;

/** `rotaState` is the result of useRota, and `selection` that of useSelectedEvent. */
export function RotaWorkspace({ rotaState, selection, sheet, onOpenSheet, onCloseSheet }) {
  const { rota, editor } = rotaState;
  const columnCount = getTileColumnCount(useWindowDimensions());
  const list = useRotaList(rota, columnCount * TILE_LINES_PER_ITEM);
  const { selectedIds, selectedRows, toggleRows, clearSelection } = list;
  const hasRows = rota.rows.length > 0;

  function stageChanges(changes) {
    editor.stageChanges(changes);
    clearSelection();
    onCloseSheet();
  }

  function renderItem({ item }) {
    const props = { item, selectedIds, onToggleRows: toggleRows };
    if (item.type === 'zone') return <ZoneHeading {...props} />;
    return (
      <PostSlots
        {...props}
        event={rota.event}
        columnCount={columnCount}
        onOpenSheet={onOpenSheet}
      />
    );
  }

  const header = (
    <Column>
      {hasRows && <RotaFilters rota={rota} list={list} />}
      <RotaNotices rotaState={rotaState} selection={selection} onOpenSheet={onOpenSheet} />
    </Column>
  );
  const noMatchesMessage = <NoMatchesMessage title="No slots match" onClear={list.clearFilters} />;

  return (
    <Column flex={1} gap={null}>
      <VirtualList
        data={hasRows ? list.listItems : []}
        renderItem={renderItem}
        header={header}
        empty={hasRows ? noMatchesMessage : <EmptyRota rota={rota} onOpenSheet={onOpenSheet} />}
      />
      {selectedRows.length > 0 ? (
        <SelectionBar list={list} onStage={stageChanges} onOpenSheet={onOpenSheet} />
      ) : (
        <SaveBar rota={rota} editor={editor} onOpenSheet={onOpenSheet} />
      )}
      {sheet && (
        <RotaSheet
          sheet={sheet}
          rotaState={rotaState}
          onStage={stageChanges}
          onClose={onCloseSheet}
        />
      )}
    </Column>
  );
}
