import { useQuery } from '@tanstack/react-query';
import { getDistinctValues } from '../../rules/collections';
import { useSession } from './useSession';

function getRetryIntervalMs({ state }) {
  if (state.data) return false;
  return state.error?.code === 'file_pending' ? 3000 : 15_000;
}

const FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: 60_000,
  refetchInterval: getRetryIntervalMs,
};

/** A local `uri` for `fileId`, downloaded if necessary. `error.code` may be "file_pending". */
export function useStoredFile(fileId) {
  const { files } = useSession();
  const { data, error, refetch } = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['fileUri', fileId],
    queryFn: () => files.getFileUri(fileId),
    enabled: Boolean(fileId),
  });
  return { uri: data ?? null, error, refetch };
}

/** Downloads `fileIds` for offline use, one at a time, and retries until all are stored. */
export function usePrefetchFiles(fileIds) {
  const { files } = useSession();
  const distinctIds = getDistinctValues(fileIds);

  async function downloadFiles() {
    const errors = [];
    for (const fileId of distinctIds) {
      await files.ensureFile(fileId).catch((error) => errors.push(error));
    }
    return errors.length === 0;
  }

  useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['filePrefetch', distinctIds],
    queryFn: downloadFiles,
  });
}
