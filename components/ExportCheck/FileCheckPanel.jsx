import { Button, Notice, Panel, StyledText } from '../common';

export function FileCheckPanel({ task }) {
  return (
    <Panel>
      <StyledText color="second">
        Choose an evidence CSV, an event report or an hours CSV to see whether this server issued
        it. The file stays on this device.
      </StyledText>
      <Notice tone="danger" message={task.error?.message} />
      <Button
        label="Choose a file"
        icon="document-outline"
        isBusy={task.isRunning}
        onPress={task.runTask}
      />
    </Panel>
  );
}
