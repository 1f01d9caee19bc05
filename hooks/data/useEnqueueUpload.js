import { useCallback } from 'react';
import { useSession } from './useSession';

/**
 * Returns `enqueueUpload(fileId, { summary, fileKind })`, which queues a stored file and ignores a
 * null `fileId`. `summary` is the `{ title, detail }` shown in the unsent list. It is idempotent, so
 * await it before submitAction: if either throws, resubmitting the form creates no duplicate.
 */
export function useEnqueueUpload() {
  const { files } = useSession();
  return useCallback(
    async (fileId, { summary = { title: 'Photo' }, fileKind = 'photo' } = {}) => {
      if (fileId) await files.enqueueUpload(fileId, { fileKind, summary });
    },
    [files],
  );
}
