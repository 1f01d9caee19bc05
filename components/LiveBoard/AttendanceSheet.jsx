import { useState } from 'react';
import { dialPhoneNumber } from '../../utils/phone';
import { Button } from '../common';
import { BoardRowSheet } from './BoardRowSheet';
import { CorrectionSheet } from './CorrectionSheet';

/** The BoardRowSheet from which control adds and corrects times. `onOpenRota(row)` is optional. */
export function AttendanceSheet({ row, now, onOpenRota, onClose }) {
  // `{ entry }` while the form is open. `entry` is null when a time is being added.
  const [correction, setCorrection] = useState(null);

  const renderCorrectButton = (entry, summary) => (
    <Button
      label="Correct"
      aria-label={`Correct: ${summary}`}
      tone="brand"
      size="small"
      onPress={() => setCorrection({ entry })}
    />
  );
  const footer = (
    <>
      <Button
        label="Add a time"
        icon="add"
        size="large"
        onPress={() => setCorrection({ entry: null })}
      />
      {Boolean(row.phone) && (
        <Button
          label={`Call ${row.phone}`}
          icon="call-outline"
          tone="brand"
          isPlain
          onPress={() => dialPhoneNumber(row.phone)}
        />
      )}
    </>
  );

  return (
    <BoardRowSheet
      row={row}
      now={now}
      footer={footer}
      renderAction={renderCorrectButton}
      onClose={onClose}
    >
      {onOpenRota && (
        <Button
          label="Replace or move"
          icon="swap-horizontal"
          tone="brand"
          onPress={() => onOpenRota(row)}
        />
      )}
      {correction && (
        <CorrectionSheet row={row} entry={correction.entry} onClose={() => setCorrection(null)} />
      )}
    </BoardRowSheet>
  );
}
