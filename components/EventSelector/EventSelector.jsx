import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, GAP, HEADER_TEXT_LIMITS, MIN_HEIGHT } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useNow } from '../../hooks/common/useNow';
import { usePalette } from '../../hooks/common/usePalette';
import { formatDate, getLondonDate } from '../../rules/time';
import { Icon, StyledText, Tappable } from '../common';
import { EventOptionsSheet } from './EventOptionsSheet';

/** `selection` is the result of useSelectedEvent. */
export function EventSelector({ selection, style }) {
  const { event } = selection;
  const { surface, fieldEdge } = usePalette();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const eventName = event?.name ?? 'Choose an event';
  const now = useNow(60_000);
  const isThisYear = event?.date.slice(0, 4) === getLondonDate(now).slice(0, 4);

  return (
    <>
      <Tappable
        aria-label={`Event: ${eventName}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: surface, borderColor: fieldEdge }, style]}
      >
        {!isNarrow && <Icon name="calendar-outline" />}
        <StyledText variant="bodyStrong" style={styles.name} {...HEADER_TEXT_LIMITS}>
          {eventName}
        </StyledText>
        {event && (
          <StyledText variant="support" color="second" style={styles.date} {...HEADER_TEXT_LIMITS}>
            {formatDate(event.date, isThisYear ? 'EEE d MMM' : 'd MMM yyyy')}
          </StyledText>
        )}
        <Icon name="chevron-down" size={16} />
      </Tappable>
      {isOpen && <EventOptionsSheet selection={selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: MIN_HEIGHT.button,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  date: { flexShrink: 0 },
});
