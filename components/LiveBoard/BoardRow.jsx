import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { isLapsed } from '../../rules/licences';
import { formatInterval } from '../../rules/time';
import { describeAttendance, getRowStatus } from '../../utils/board';
import { formatAttendanceTimes } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { Chip, Column, IconWell, ListItem, Portrait, Row, StyledText, Tappable } from '../common';
import { AttendanceChip, LicenceChip } from '../Status';

function TableRow({ portrait, name, booking, statusChip, times, source, chips }) {
  return (
    <Row style={styles.tableRow}>
      {portrait}
      <Column gap={null} style={styles.nameCell}>
        <StyledText variant="bodyStrong">{name}</StyledText>
        <StyledText variant="support" color="second">
          {booking}
        </StyledText>
      </Column>
      <Column align="flex-start" style={styles.statusCell}>
        {statusChip}
      </Column>
      <Row gap={null} wraps style={styles.detailCells}>
        <Column gap={null} style={styles.timesCell}>
          {times !== '' && <StyledText isNumeric>{times}</StyledText>}
          {source !== '' && (
            <StyledText variant="support" color="second">
              {source}
            </StyledText>
          )}
        </Column>
        <View style={styles.chipsCell}>{chips}</View>
      </Row>
    </Row>
  );
}

function CompactRow({ portrait, name, booking, statusChip, times, source, chips }) {
  return (
    <ListItem leading={portrait} title={name} subtitle={booking} trailing={statusChip}>
      {source !== '' && <StyledText variant="support">{joinParts(times, source)}</StyledText>}
      {chips}
    </ListItem>
  );
}

/**
 * `getExtraChips(row, now)` returns Chip props. A press calls `onPressRow(row)` if the row has a
 * user, and otherwise `onPressOpenSlot(row)`.
 */
export const BoardRow = memo(function BoardRow({
  row,
  now,
  isTable,
  getExtraChips,
  onPressRow,
  onPressOpenSlot,
}) {
  const { source, warnings } = describeAttendance(row);
  const name = row.name ?? 'Nobody assigned';
  const onPress = row.userId ? onPressRow : onPressOpenSlot;
  const portrait = row.userId ? (
    <Portrait name={row.name} photoUrl={row.photoUrl} />
  ) : (
    <IconWell icon="person-add-outline" tone="neutral" />
  );
  const chips = (
    <Row gap="xs" wraps style={styles.chips}>
      {isLapsed(row.licenceState) && <LicenceChip state={row.licenceState} />}
      {getExtraChips?.(row, now).map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
      {warnings.map((warning) => (
        <Chip key={warning} label={warning} tone="caution" />
      ))}
    </Row>
  );

  const Layout = isTable ? TableRow : CompactRow;
  const content = (
    <Layout
      portrait={portrait}
      name={name}
      booking={joinParts(formatInterval(row), formatTabardNumber(row))}
      statusChip={<AttendanceChip status={getRowStatus(row, now)} />}
      times={formatAttendanceTimes(row)}
      source={source}
      chips={chips}
    />
  );
  return (
    <View role="group" aria-label={name}>
      {onPress ? <Tappable onPress={() => onPress(row)}>{content}</Tappable> : content}
    </View>
  );
});

const styles = StyleSheet.create({
  tableRow: { minHeight: MIN_HEIGHT.row, paddingVertical: GAP.sm, paddingHorizontal: GAP.lg },
  nameCell: { flexBasis: 168, flexGrow: 1 },
  statusCell: { width: 104 },
  // No width depends on content, so chips are beside the times in every row or below them in every row.
  detailCells: { flexBasis: 304, flexGrow: 3, flexShrink: 1, columnGap: GAP.md, rowGap: GAP.xs },
  timesCell: { width: 160 },
  chipsCell: { flexBasis: 132, flexGrow: 1 },
  chips: { maxWidth: '100%' },
});
