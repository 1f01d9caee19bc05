import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_HEIGHT } from '../../constants/tokens';
import { useBufferedState } from '../../hooks/common/useBufferedState';
import { useIsWide } from '../../hooks/common/useIsWide';
import { usePastTimeFields } from '../../hooks/control/usePastTimeFields';
import { formatDateTime, formatTimeRelativeTo, getLondonDate } from '../../rules/time';
import { Button, DateField, Row, Sheet, TimeField } from '../common';
import { TimelineSlider } from './TimelineSlider';

function PastTimeFields({ now, valueMs, onChange, fieldStyle }) {
  const getFieldProps = usePastTimeFields({ valueMs, now, onChange });
  return (
    <>
      <DateField
        label="Date"
        maxDate={getLondonDate(now)}
        style={fieldStyle}
        {...getFieldProps('date')}
      />
      <TimeField label="Time" style={fieldStyle} {...getFieldProps('time')} />
    </>
  );
}

/** Puts the fields in a sheet, to leave a phone's height for the board and map. */
function PastTimeButton({ label, style, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        label={label}
        aria-label={`Time: ${label}`}
        icon="time-outline"
        tone="brand"
        size="small"
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Look back to"
          footer={<Button label="Show" size="large" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <PastTimeFields {...fieldProps} />
        </Sheet>
      )}
    </>
  );
}

export function TimeControl({ timeline, now, minuteMs, onSelectTime }) {
  const [valueMs, onChange] = useBufferedState(minuteMs, onSelectTime);
  const fieldProps = { now, valueMs, onChange };
  const isWide = useIsWide();
  const label = timeline
    ? formatTimeRelativeTo(valueMs, timeline.startMs)
    : formatDateTime(valueMs);
  return (
    <Row align="flex-start">
      {isWide ? (
        <PastTimeFields {...fieldProps} fieldStyle={styles.field} />
      ) : (
        <PastTimeButton {...fieldProps} label={label} style={timeline && styles.button} />
      )}
      {timeline && (
        <TimelineSlider
          timeline={timeline}
          valueMs={valueMs}
          onChange={onChange}
          style={styles.slider}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { width: 170 },
  // Fixed, so that the slider does not resize while it is dragged.
  button: { width: 116, minHeight: MIN_HEIGHT.button },
  slider: { flex: 1, alignSelf: 'center' },
});
