import { EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { BoardFilters, BoardList } from '../../components/LiveBoard';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useLiveBoard } from '../../hooks/control/useLiveBoard';

export function LiveBoard({ navigation }) {
  const board = useLiveBoard();
  const isWide = useIsWide();
  const { event } = board.selection;

  function renderBoard() {
    if (!event) return <NoEventMessage />;
    if (board.rowCount === 0) {
      const openRota = () => navigation.navigate('Rota', { eventId: event.id });
      return (
        <EmptyMessage
          icon="people-outline"
          title="Nobody is booked yet"
          message="Add shifts to the rota and they appear here."
          action={{ label: 'Open the rota', onPress: openRota }}
        />
      );
    }
    return (
      <BoardList
        items={board.listItems}
        now={board.now}
        isTable={isWide}
        header={<BoardFilters board={board} />}
        empty={
          <EmptyMessage
            icon="search"
            title="Nobody matches"
            action={{ label: 'Clear filters', tone: 'brand', onPress: board.clearFilters }}
          />
        }
      />
    );
  }

  return (
    <Page title="Live Board" isFullWidth scrolls={false}>
      <EventSelector selection={board.selection} />
      <QueryBoundary query={board.query} placeholder={<LoadingRows headerHeight={76} />}>
        {renderBoard}
      </QueryBoundary>
    </Page>
  );
}
