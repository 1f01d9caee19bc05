import {
  Button,
  EmptyMessage,
  ListItem,
  Page,
  PanelSegment,
  QueryBoundary,
  VirtualList,
} from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { ShiftSheet } from '../../components/Rota';
import { useRota } from '../../hooks/control/useRota';
import { formatInterval } from '../../rules/time';
import { joinParts } from '../../utils/text';

export function Rota() {
  const { query, selection, event, shifts, users, posts, isAddingShift, setIsAddingShift } =
    useRota();

  const renderItem = ({ item: shift, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === shifts.length - 1}>
      <ListItem
        icon="person-outline"
        title={users.find(({ id }) => id === shift.userId)?.name ?? 'Open slot'}
        subtitle={joinParts(
          posts.find(({ id }) => id === shift.postId)?.name,
          formatInterval(shift),
        )}
      />
    </PanelSegment>
  );

  function renderShifts() {
    if (!event) return <NoEventMessage />;
    return (
      <VirtualList
        data={shifts}
        renderItem={renderItem}
        empty={
          <EmptyMessage
            icon="grid-outline"
            title="No shifts yet"
            message="Add a shift to book someone on a post."
          />
        }
      />
    );
  }

  return (
    <Page
      title="Rota"
      isFullWidth
      scrolls={false}
      actions={
        event && <Button label="Add shift" size="small" onPress={() => setIsAddingShift(true)} />
      }
    >
      <EventSelector selection={selection} />
      <QueryBoundary query={query}>{renderShifts}</QueryBoundary>
      {isAddingShift && (
        <ShiftSheet
          event={event}
          posts={posts}
          users={users}
          onClose={() => setIsAddingShift(false)}
        />
      )}
    </Page>
  );
}
