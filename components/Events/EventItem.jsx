import { useIsWide } from '../../hooks/common/useIsWide';
import { formatInterval } from '../../rules/time';
import { describeStaffing } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';
import { Chip, Row } from '../common';
import { DatedListItem } from './DatedListItem';

function getStaffingTone({ shiftCount, filledCount }) {
  if (shiftCount === 0) return 'neutral';
  return filledCount < shiftCount ? 'caution' : 'good';
}

export function EventItem({ event, onOpen }) {
  const isWide = useIsWide();
  // Events from pastEventsQuery have no staffing totals.
  const hasTotals = event.shiftCount !== undefined && !event.cancelled;
  const chips = (
    <Row gap="xs" wraps>
      {event.isPending && <Chip label="Not sent yet" tone="info" />}
      {event.cancelled && <Chip label="Cancelled" tone="danger" />}
      {event.archived && <Chip label="Archived" />}
      {event.rotaLocked && <Chip label="Rota locked" icon="lock-closed" />}
      {hasTotals && <Chip label={describeStaffing(event)} tone={getStaffingTone(event)} />}
    </Row>
  );
  return (
    <DatedListItem
      date={event.date}
      tone={event.cancelled ? 'neutral' : 'brand'}
      title={event.name}
      subtitle={joinParts(event.start && formatInterval(event), event.venueName)}
      trailing={isWide && chips}
      onPress={() => onOpen(event.id)}
    >
      {!isWide && chips}
    </DatedListItem>
  );
}
