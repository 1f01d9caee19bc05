import { StyleSheet } from 'react-native';
import { DateField, Grid, Row, Segments } from '../common';

export function HoursRange({ hours: { periodProps, getDateProps } }) {
  return (
    <Grid minColumnWidth={480}>
      <Segments label="Shifts starting" {...periodProps} />
      <Row align="flex-start">
        <DateField label="First day" style={styles.field} {...getDateProps('from')} />
        <DateField label="Last day" style={styles.field} {...getDateProps('to')} />
      </Row>
    </Grid>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
