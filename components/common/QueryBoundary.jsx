import { EmptyMessage } from './EmptyMessage';
import { LoadingRows } from './LoadingRows';

/** Calls `children()` once `query` has data. Until then, shows a placeholder or the error. */
export function QueryBoundary({ query, placeholder = <LoadingRows />, children }) {
  if (query.data) return children();
  if (!query.error) return placeholder;
  const canRetry = query.error.code !== 'not_found';
  return (
    <EmptyMessage
      icon={query.error.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="caution"
      title="This couldn’t be loaded"
      message={query.error.message}
      action={canRetry && { label: 'Retry', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
