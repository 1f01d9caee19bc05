import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { OUTCOME_LABELS } from '../../rules/hours';
import { formatDateTime } from '../../rules/time';
import { formatHours } from '../../utils/hours';
import { formatCount, joinParts } from '../../utils/text';
import { Column, ListItem, StyledText } from '../common';

export function HoursRow({ item, onOpenShift }) {
  const isNarrow = useIsNarrow();
  const { userId, name } = item;
  const { shiftCount, neverArrivedCount, bookedHours, workedHours, incompleteShifts } = item;
  return (
    <Column gap={null} role="group" aria-label={name}>
      <ListItem
        title={name}
        subtitle={joinParts(
          formatCount(shiftCount, 'shift'),
          neverArrivedCount > 0 && `Never arrived for ${neverArrivedCount}`,
        )}
        trailing={
          <Column gap={null} align={isNarrow ? 'flex-start' : 'flex-end'}>
            <StyledText variant="bodyStrong" isNumeric>
              {formatHours(workedHours)} worked
            </StyledText>
            <StyledText variant="support" color="second" isNumeric>
              {formatHours(bookedHours)} booked
            </StyledText>
          </Column>
        }
      />
      {incompleteShifts.map(({ shiftId, eventId, eventName, postName, start, outcome }) => (
        <ListItem
          key={shiftId}
          icon="warning"
          tone="caution"
          title={OUTCOME_LABELS[outcome]}
          subtitle={joinParts(formatDateTime(start), postName, eventName)}
          onPress={() => onOpenShift({ eventId, shiftId, userId, name })}
        />
      ))}
    </Column>
  );
}
