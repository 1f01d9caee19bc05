import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../utils/toast';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSession } from '../data/useSession';

export function useUnsentItems() {
  const { outbox, files, syncNow } = useSession();
  const store = useStore();
  const actions = useSelector((state) => state.sync.actions);
  const uploads = useSelector((state) => state.sync.uploads);
  const uploadProgress = useSelector((state) => state.sync.uploadProgress);
  const items = [...actions, ...uploads].filter((item) => !item.isSilent);

  async function syncAndWarnIfOffline() {
    await syncNow();
    if (!store.getState().sync.isOnline) {
      showToast('Still no signal', { tone: 'caution' });
    }
  }

  return {
    waitingItems: items.filter((item) => item.state !== 'refused'),
    refusedItems: items.filter((item) => item.state === 'refused'),
    uploadProgress,
    sync: useAsyncTask(syncAndWarnIfOffline),
    dismissItem: (item) =>
      uploads.includes(item)
        ? files.dismissUpload(item.clientId)
        : outbox.dismissAction(item.clientId),
  };
}
