import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useStoredFile } from '../../hooks/data/useStoredFile';
import { EmptyMessage, LoadingRows } from '../common';
import { PdfViewer } from './PdfViewer';

const DOWNLOAD_MESSAGES = {
  unreachable: 'It hasn’t been downloaded to this device yet. Try again when you have signal.',
  file_pending: 'Control is still uploading it.',
};

function PdfError({ message, onRetry }) {
  return (
    <EmptyMessage
      icon="document-outline"
      tone="caution"
      title="The PDF can’t be shown"
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Shows the device's copy of `fileId`, downloading it first if necessary. */
export function StoredPdf({ fileId }) {
  const { uri, error, refetch } = useStoredFile(fileId);
  const [failedUri, setFailedUri] = useState(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!uri) {
    if (!error) return <LoadingRows headerHeight={420} rowCount={1} />;
    return <PdfError message={DOWNLOAD_MESSAGES[error.code] ?? error.message} onRetry={refetch} />;
  }
  if (uri === failedUri) {
    const message = 'This device couldn’t open it. If that happens again, tell control.';
    return <PdfError message={message} onRetry={() => setFailedUri(null)} />;
  }
  return <PdfViewer key={uri} uri={uri} onError={() => setFailedUri(uri)} />;
}
