import { AfterPaint, Button, Column, Row } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { AttendanceSheet, BoardList, NoShiftsMessage } from '../../components/LiveBoard';
import { LiveMap } from '../../components/StaffingMap';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useFitsTableAndPane } from '../../hooks/control/useFitsTableAndPane';
import { useLiveBoard } from '../../hooks/control/useLiveBoard';

export function LiveBoard() {
  const { query, selection, now, board, openRota, isMapHidden, toggleMap } = useLiveBoard();
  const fitsTableAndMap = useFitsTableAndPane();
  const isWide = useIsWide();
  const showsMap = isWide && !isMapHidden;
  const isTable = showsMap ? fitsTableAndMap : isWide;

  function renderBoard(event) {
    if (board.rowCount === 0) return <NoShiftsMessage eventId={event.id} />;
    return (
      <Row flex={1} gap="lg" align="stretch">
        <Column flex={3}>
          <BoardList
            board={board}
            now={now}
            isTable={isTable}
            onPressRow={board.selectRow}
            onPressOpenSlot={openRota}
          />
        </Column>
        {showsMap && (
          <Column flex={2}>
            <AfterPaint>
              <LiveMap event={event} onPressRow={board.selectRow} />
            </AfterPaint>
          </Column>
        )}
      </Row>
    );
  }

  const mapButton = isWide && board.rowCount > 0 && (
    <Button
      label={showsMap ? 'Hide map' : 'Show map'}
      icon="map-outline"
      tone="brand"
      size="small"
      onPress={toggleMap}
    />
  );
  return (
    <EventPage
      title="Live Board"
      actions={mapButton}
      selection={selection}
      query={query}
      renderEvent={renderBoard}
    >
      {board.selectedRow && (
        <AttendanceSheet
          row={board.selectedRow}
          now={now}
          onOpenRota={openRota}
          onClose={board.deselectRow}
        />
      )}
    </EventPage>
  );
}
