import { describeLaterEntries, describeSeal } from '../../utils/exports';
import { Button, Panel, StyledText } from '../common';

export function SealPanel({ summary: { latestSeal, entryCount }, onCheck }) {
  const status = latestSeal
    ? `${describeSeal(latestSeal)} ${describeLaterEntries(entryCount - latestSeal.entryCount)}`
    : 'This record has not been sealed yet.';
  return (
    <Panel title="Seal">
      <StyledText>{status}</StyledText>
      <StyledText variant="support" color="second">
        A seal shows whether the record has been altered since. Every export makes one, and admins
        are e-mailed one the morning after the event.
      </StyledText>
      <Button
        label="Check a file or seal"
        icon="shield-checkmark-outline"
        tone="brand"
        onPress={onCheck}
      />
    </Panel>
  );
}
