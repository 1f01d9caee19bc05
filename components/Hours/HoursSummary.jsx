import { DateField, Figures, Grid, Segments, StyledText } from '../common';

/** The date range and its totals. `hours` is the result of useHours. */
export function HoursSummary({ hours: { periodProps, getDateProps, hasShifts, totals } }) {
  const figures = [
    { label: 'Hours booked', value: totals.bookedHours },
    { label: 'Hours worked', value: totals.workedHours },
    { label: 'Times missing', value: totals.missingTimeCount, tone: 'caution' },
  ];
  return (
    <>
      <Segments label="Shifts starting" {...periodProps} />
      <Grid minColumnWidth={160} maxColumnCount={2}>
        <DateField label="First day" {...getDateProps('from')} />
        <DateField label="Last day" {...getDateProps('to')} />
      </Grid>
      {hasShifts && <Figures figures={figures} />}
      {totals.missingTimeCount > 0 && (
        <StyledText variant="support" color="second">
          A shift with a time missing is left out of hours worked. Open it to add the time.
        </StyledText>
      )}
    </>
  );
}
