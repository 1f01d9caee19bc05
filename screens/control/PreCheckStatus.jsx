import { EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { PostCheckList, PostCheckSheet } from '../../components/PreCheck';
import { usePreCheckStatus } from '../../hooks/preChecks/usePreCheckStatus';

export function PreCheckStatus({ navigation }) {
  const status = usePreCheckStatus();
  const { selection, selectedPost } = status;
  const closeSheet = () => status.setSelectedPostId(null);

  function openConcern(concernId) {
    closeSheet();
    navigation.navigate('ConcernDetail', { eventId: selection.event.id, concernId });
  }

  function renderPosts() {
    if (!selection.event) return <NoEventMessage />;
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
    <Page title="Pre-checks" isFullWidth scrolls={false}>
      <EventSelector selection={selection} />
      <QueryBoundary query={status.query} placeholder={<LoadingRows headerHeight={76} />}>
        {renderPosts}
      </QueryBoundary>
      {selectedPost && (
        <PostCheckSheet post={selectedPost} onOpenConcern={openConcern} onClose={closeSheet} />
      )}
    </Page>
  );
}
