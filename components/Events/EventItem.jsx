import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useIsWide } from '../../hooks/common/useIsWide';
import { formatDate, formatInterval } from '../../rules/time';
import { describeStaffing } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Row } from '../common';
import { DateWell } from './DateWell';

function getStaffingTone({ shiftCount, filledCount }) {
  if (shiftCount === 0) return 'neutral';
  return filledCount < shiftCount ? 'caution' : 'good';
}

export function EventItem({ event, onOpen }) {
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  // Events from the history query have no staffing totals.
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
    <ListItem
      leading={
        !isNarrow && <DateWell date={event.date} tone={event.cancelled ? 'neutral' : 'brand'} />
      }
      overline={isNarrow && formatDate(event.date)}
      title={event.name}
      subtitle={joinParts(event.start && formatInterval(event), event.venueName)}
      trailing={isWide && chips}
      onPress={() => onOpen(event.id)}
    >
      {!isWide && chips}
    </ListItem>
  );
}
