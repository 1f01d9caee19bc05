import { useTeamRelease } from '../../hooks/captain/useTeamRelease';
import { compareText } from '../../rules/collections';
import { formatCount } from '../../utils/text';
import { ConfirmSheet, StyledText } from '../common';

export function ReleaseSheet({ rows, onClose }) {
  const { releasableRows, releaseTeam, isRunning, errorMessage } = useTeamRelease(rows, onClose);
  return (
    <ConfirmSheet
      title="Release the team?"
      message="Everyone still on post is marked as Left, with the time now."
      confirmLabel={`Release ${formatCount(releasableRows.length, 'steward')}`}
      isBusy={isRunning}
      error={errorMessage}
      onConfirm={releaseTeam}
      onCancel={onClose}
    >
      <StyledText>
        {releasableRows
          .map((row) => row.name)
          .sort(compareText)
          .join('\n')}
      </StyledText>
    </ConfirmSheet>
  );
}
