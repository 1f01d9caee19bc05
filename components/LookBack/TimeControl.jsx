import { StyleSheet } from 'react-native';
import { usePastTimeFields } from '../../hooks/control/usePastTimeFields';
import { getLondonDate } from '../../rules/time';
import { DateField, Row, TimeField } from '../common';
import { TimelineSlider } from './TimelineSlider';

export function TimeControl({ timeline, now, valueMs, onChange }) {
  const getFieldProps = usePastTimeFields({ valueMs, now, onChange });
  return (
    <Row align="flex-start" wraps>
      <DateField
        label="Date"
        maxDate={getLondonDate(now)}
        style={styles.date}
        {...getFieldProps('date')}
      />
      <TimeField label="Time" style={styles.time} {...getFieldProps('time')} />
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
  date: { flexGrow: 1, flexBasis: 180 },
  time: { flexGrow: 1, flexBasis: 130 },
  slider: { flexGrow: 100, flexBasis: 300, alignSelf: 'center' },
});
