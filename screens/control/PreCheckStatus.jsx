import { EmptyMessage } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { PostCheckList, PostCheckSheet } from '../../components/PreCheck';
import { usePreCheckStatus } from '../../hooks/control/usePreCheckStatus';

export function PreCheckStatus({ navigation }) {
  const status = usePreCheckStatus();
  const { selection, selectedPost } = status;
  const closeSheet = () => status.setSelectedPostId(null);

  function openConcern(concernId) {
    closeSheet();
    navigation.navigate('ConcernDetail', { eventId: selection.event.id, concernId });
  }

  function renderPosts() {
    if (status.allPosts.length > 0) return <PostCheckList status={status} />;
    return (
      <EmptyMessage
        icon="clipboard-outline"
        title="No posts to check"
        message="A post appears here once it has a shift on this event’s rota."
      />
    );
  }

  return (
    <EventPage
      title="Pre-checks"
      selection={selection}
      query={status.query}
      renderEvent={renderPosts}
    >
      {selectedPost && (
        <PostCheckSheet post={selectedPost} onOpenConcern={openConcern} onClose={closeSheet} />
      )}
    </EventPage>
  );
}
