import { EXPORT_KINDS } from '../../rules/exports';
import { downloadExport } from '../../services/api/exports';
import { exportFile } from '../../services/device/fileExport';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSession } from '../data/useSession';
import { useIsOnline } from '../data/useSyncStatus';

/** Downloads `file` (`{ kind, path, fileName }`), then shares or saves it. For ExportButton. */
export function useExportDownload(file, onDownloaded) {
  const { sendRequest } = useSession();
  const isOnline = useIsOnline();
  const task = useAsyncTask(async () => {
    const bytes = await downloadExport(sendRequest, file);
    onDownloaded?.();
    await exportFile({
      fileName: file.fileName,
      mimeType: EXPORT_KINDS[file.kind].mimeType,
      bytes,
    });
  });

  return {
    isOnline,
    isRunning: task.isRunning,
    errorMessage: task.error?.message,
    startDownload: task.runTask,
  };
}
