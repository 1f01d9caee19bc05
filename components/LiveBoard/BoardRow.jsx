import { StyleSheet } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { isLapsed } from '../../rules/licences';
import { describeAttendance, getRowStatus } from '../../utils/board';
import { formatAttendanceTimes } from '../../utils/shifts';
import { formatInterval } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { Chip, Column, IconWell, ListItem, Portrait, Row, StyledText } from '../common';
import { AttendanceChip, LicenceChip } from '../Status';

export function BoardRow({ row, now, isTable }) {
  const { source, warnings } = describeAttendance(row);
  const name = row.name ?? 'Open slot';
  const booking = joinParts(formatInterval(row), formatTabardNumber(row));
  const times = formatAttendanceTimes(row);
  const statusChip = <AttendanceChip status={getRowStatus(row, now)} />;
  const portrait = row.userId ? (
    <Portrait name={row.name} photoUrl={row.photoUrl} />
  ) : (
    <IconWell icon="person-add-outline" tone="neutral" />
  );
  const warningChips = (
    <Row gap="xs" wraps>
      {isLapsed(row.licenceState) && <LicenceChip state={row.licenceState} />}
      {warnings.map((warning) => (
        <Chip key={warning} label={warning} tone="caution" />
      ))}
    </Row>
  );

  if (!isTable) {
    return (
      <ListItem
        role="group"
        aria-label={name}
        leading={portrait}
        title={name}
        subtitle={booking}
        trailing={statusChip}
      >
        {source !== '' && <StyledText variant="support">{joinParts(times, source)}</StyledText>}
        {warningChips}
      </ListItem>
    );
  }
  return (
    <Row role="group" aria-label={name} style={styles.tableRow}>
      {portrait}
      <Column flex={3} gap={null}>
        <StyledText variant="bodyStrong">{name}</StyledText>
        <StyledText variant="support" color="second">
          {booking}
        </StyledText>
      </Column>
      <Column flex={2} align="flex-start">
        {statusChip}
      </Column>
      <Column flex={3} gap={null}>
        {times !== '' && <StyledText isNumeric>{times}</StyledText>}
        {source !== '' && (
          <StyledText variant="support" color="second">
            {source}
          </StyledText>
        )}
      </Column>
      <Column flex={4}>{warningChips}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tableRow: { minHeight: MIN_HEIGHT.row, paddingVertical: GAP.sm, paddingHorizontal: GAP.lg },
});
