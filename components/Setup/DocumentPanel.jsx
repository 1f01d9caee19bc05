import { useState } from 'react';
import { DOCUMENT_TYPES, useDocumentUpload } from '../../hooks/control/useDocumentUpload';
import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { QUEUED_MESSAGE } from '../../hooks/data/useSubmitAction';
import { useIsOnline } from '../../hooks/data/useSyncStatus';
import { Button, Column, ConfirmSheet, Meter, Notice, Panel, Row, StyledText } from '../common';

function UploadProgress({ fileName, fraction }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const message = `${fileName} will be checked and used once you have a signal.`;
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        title={QUEUED_MESSAGE}
        message={message}
      />
    );
  }
  return (
    <Column gap="sm">
      <StyledText variant="support" color="second" isNumeric>
        {fraction < 1
          ? `Uploading ${fileName} · ${Math.round(fraction * 100)}%`
          : `Checking ${fileName}`}
      </StyledText>
      <Meter label={`Uploading ${fileName}`} fraction={fraction} />
    </Column>
  );
}

function RemoveDocumentSheet({ fileKind, record, onClose }) {
  const { entityType, fieldName } = DOCUMENT_TYPES[fileKind];
  const update = useRecordUpdate(entityType, record, onClose);
  return (
    <ConfirmSheet
      title={`Remove this ${fileKind}?`}
      message="Stewards and captains will no longer see it. Records already made keep their copy."
      confirmLabel="Yes, remove it"
      tone="danger"
      isBusy={update.isRunning}
      error={update.error?.message}
      onConfirm={() => update.runTask({ [fieldName]: null }, `The ${fileKind} was removed`)}
      onCancel={onClose}
    />
  );
}

/** Uploads, replaces or removes the file of `record`. `fileKind` is a key of DOCUMENT_TYPES. */
export function DocumentPanel({ fileKind, record, onOpen, ...panelProps }) {
  const { pendingUpload, refusedUpload, fraction, selectionError, selectFile, dismissRefusal } =
    useDocumentUpload(fileKind, record);
  const [isRemoving, setIsRemoving] = useState(false);
  const hasFile = Boolean(record[DOCUMENT_TYPES[fileKind].fieldName]);
  const hasOpenButton = hasFile && Boolean(onOpen);

  // Three buttons fit on one line of a phone only with short labels.
  const renderButton = (verb, props) => (
    <Button
      label={hasOpenButton ? verb : `${verb} ${fileKind}`}
      aria-label={`${verb} ${fileKind}`}
      tone="brand"
      size="small"
      {...props}
    />
  );

  return (
    <Panel {...panelProps}>
      <Notice tone="danger" message={selectionError?.message} />
      {refusedUpload && (
        <Notice
          tone="danger"
          title={`${refusedUpload.summary.title} wasn’t used`}
          message={refusedUpload.error.message}
        >
          <Column align="flex-end">
            <Button label="Dismiss" tone="danger" size="small" onPress={dismissRefusal} />
          </Column>
        </Notice>
      )}
      {pendingUpload ? (
        <UploadProgress fileName={pendingUpload.summary.title} fraction={fraction} />
      ) : (
        <Row gap="sm" wraps>
          {hasOpenButton && renderButton('Open', { onPress: onOpen })}
          {renderButton(hasFile ? 'Replace' : 'Upload', {
            icon: 'cloud-upload-outline',
            onPress: selectFile,
          })}
          {hasFile && renderButton('Remove', { isPlain: true, onPress: () => setIsRemoving(true) })}
        </Row>
      )}
      {isRemoving && (
        <RemoveDocumentSheet
          fileKind={fileKind}
          record={record}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Panel>
  );
}
