import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatDate, formatInterval } from '../../rules/time';
import { ANSWER_CHIPS, formatAnswerTimes, LOCKED_CHIP } from '../../utils/availability';
import { joinParts } from '../../utils/text';
import { Chip, IconButton, Panel, Row, StyledText } from '../common';
import { AnswerSegments } from './AnswerSegments';
import { BookedShiftNotice } from './BookedShiftNotice';

function LockedAnswer({ state }) {
  return (
    <>
      <Row gap="xs" wraps>
        <Chip {...ANSWER_CHIPS[state ?? 'unanswered']} />
        <Chip {...LOCKED_CHIP} />
      </Row>
      <StyledText variant="support" color="second">
        Answers are closed. If your plans change, tell control.
      </StyledText>
    </>
  );
}

export function AnswerPanel({ event, onSelect, onEdit }) {
  const { eventName, rotaLocked, state } = event;
  const schedule = joinParts(formatDate(event.date), event.start && formatInterval(event));
  const detail = joinParts(formatAnswerTimes(event), event.note);
  return (
    <Panel
      title={eventName}
      subtitle={`${schedule}\n${event.venueName}`}
      action={
        !rotaLocked && (
          <IconButton
            label={`Times and note for ${eventName}`}
            icon="create-outline"
            tone="brand"
            onPress={onEdit}
          />
        )
      }
      style={styles.panel}
    >
      {rotaLocked ? (
        <LockedAnswer state={state} />
      ) : (
        <AnswerSegments label={eventName} isLabelHidden value={state} onChange={onSelect} />
      )}
      {detail !== '' && <StyledText color="second">{detail}</StyledText>}
      {state === 'unavailable' && <BookedShiftNotice eventId={event.eventId} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: GAP.md } });
