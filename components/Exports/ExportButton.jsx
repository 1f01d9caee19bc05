import { Button, Column, Notice } from '../common';

/** `download` is the result of useExportDownload. */
export function ExportButton({ label, download }) {
  const { isOnline, isRunning, errorMessage, startDownload } = download;
  return (
    <Column gap="sm">
      <Notice tone="danger" message={errorMessage} />
      <Button
        label={isOnline ? label : 'Exports need a connection'}
        icon={isOnline ? 'download-outline' : 'cloud-offline-outline'}
        isBusy={isRunning}
        disabled={!isOnline}
        onPress={startDownload}
      />
    </Column>
  );
}
