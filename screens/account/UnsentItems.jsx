import { Button, EmptyMessage, Page, Panel } from '../../components/common';
import { UnsentItem } from '../../components/UnsentItems';
import { useUnsentItems } from '../../hooks/account/useUnsentItems';

export function UnsentItems() {
  const { waitingItems, refusedItems, uploadProgress, sync, dismissItem } = useUnsentItems();
  const renderItem = (item) => (
    <UnsentItem
      key={item.clientId}
      item={item}
      uploadProgress={uploadProgress}
      onDismiss={dismissItem}
    />
  );

  return (
    <Page
      title="Unsent items"
      footer={
        <Button
          label="Sync now"
          icon="sync"
          size="large"
          isBusy={sync.isRunning}
          onPress={sync.runTask}
        />
      }
    >
      {refusedItems.length > 0 && (
        <Panel isList title="Refused" subtitle="These were not accepted, and won’t be sent again.">
          {refusedItems.map(renderItem)}
        </Panel>
      )}
      {waitingItems.length > 0 && (
        <Panel
          isList
          title="Waiting to send"
          subtitle="Saved on this device. They go in order when there is a signal."
        >
          {waitingItems.map(renderItem)}
        </Panel>
      )}
      {refusedItems.length + waitingItems.length === 0 && (
        <EmptyMessage
          icon="cloud-done-outline"
          tone="good"
          title="Everything has been sent"
          message="Anything you save with no signal waits here."
        />
      )}
    </Page>
  );
}
