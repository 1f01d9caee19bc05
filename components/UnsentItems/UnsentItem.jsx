import { formatDateTime } from '../../rules/time';
import { Button, Column, ListItem, Meter, StyledText } from '../common';

const APPEARANCE_BY_STATE = {
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  deferred: { icon: 'time-outline', tone: 'caution' },
  refused: { icon: 'close-circle-outline', tone: 'danger' },
};

export function UnsentItem({ item, uploadProgress, onDismiss }) {
  const { summary, state } = item;
  return (
    <ListItem
      {...APPEARANCE_BY_STATE[state]}
      overline={formatDateTime(item.occurredAt ?? item.createdAt)}
      title={summary.title}
      subtitle={summary.detail}
    >
      {state === 'refused' && (
        <Column gap="sm" align="flex-start">
          <StyledText variant="support" color="danger">
            {item.error.message}
          </StyledText>
          <Button label="Dismiss" tone="brand" size="small" onPress={() => onDismiss(item)} />
        </Column>
      )}
      {state === 'deferred' && (
        <StyledText variant="support" color="caution">
          The server couldn’t take this. It is kept, and will be tried again.
        </StyledText>
      )}
      {uploadProgress?.fileId === item.clientId && (
        <Meter label="Upload progress" fraction={uploadProgress.fraction} tone="info" />
      )}
    </ListItem>
  );
}
