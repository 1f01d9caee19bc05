import { StyleSheet } from 'react-native';
import { DateField, Row, Segments } from '../common';

export function HoursRange({ hours: { periodProps, getDateProps } }) {
  return (
    <>
      <Segments label="Shifts starting" {...periodProps} />
      <Row align="flex-start">
        <DateField label="First day" style={styles.field} {...getDateProps('from')} />
        <DateField label="Last day" style={styles.field} {...getDateProps('to')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
