import { useSelector } from 'react-redux';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSession } from '../data/useSession';

export function useUnsentItems() {
  const { outbox, files, syncNow } = useSession();
  const actions = useSelector((state) => state.sync.actions);
  const uploads = useSelector((state) => state.sync.uploads);
  const uploadProgress = useSelector((state) => state.sync.uploadProgress);
  const items = [...actions, ...uploads].filter((item) => !item.isSilent);

  return {
    waitingItems: items.filter((item) => item.state !== 'refused'),
    refusedItems: items.filter((item) => item.state === 'refused'),
    uploadProgress,
    sync: useAsyncTask(syncNow),
    dismissItem: (item) =>
      uploads.includes(item)
        ? files.dismissUpload(item.clientId)
        : outbox.dismissAction(item.clientId),
  };
}
