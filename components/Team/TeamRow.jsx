import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CORNER, GAP, MAX_FIXED_FONT_SCALE, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { FLAG_LABELS, getAssignmentKey, STATUS_LABELS } from '../../rules/attendance';
import { isLapsed } from '../../rules/licences';
import { formatInterval } from '../../rules/time';
import { canMarkArrived, describeRowTimes } from '../../utils/teams';
import { ATTENDANCE_TONES } from '../../utils/tones';
import { Chip, Icon, IconWell, ListItem, PanelSegment, Row, StyledText, Tappable } from '../common';
import { AbsenceChip, AttendanceChip, LicenceChip } from '../Status';
import { MemberLayout } from './MemberLayout';

const STATUS_ICONS = {
  expected: 'ellipse-outline',
  late: 'ellipse-outline',
  never_arrived: 'ellipse-outline',
  arrived: 'checkmark-circle',
  no_check_out: 'help-circle',
  stood_down: 'remove-circle',
  left: 'arrow-forward-circle',
};

const NameButton = memo(function NameButton({ name, rowKey, onOpen }) {
  const { fieldEdge } = usePalette();
  return (
    <Tappable onPress={() => onOpen(rowKey)} style={styles.nameTarget}>
      <View style={[styles.nameOutline, { borderColor: fieldEdge }]}>
        <StyledText variant="bodyStrong" style={styles.name}>
          {name}
        </StyledText>
        <Icon name="chevron-forward" size={16} />
      </View>
    </Tappable>
  );
});

function MemberDetails({ row, isAbsent }) {
  const showsAbsence = isAbsent && row.status === 'expected';
  const hasFlags = isLapsed(row.licenceState) || showsAbsence || row.removed;
  return (
    <>
      <StyledText variant="support" color="second" isNumeric>
        {describeRowTimes(row)}
      </StyledText>
      {hasFlags && (
        <Row gap="xs" wraps style={styles.flags}>
          {isLapsed(row.licenceState) && <LicenceChip state={row.licenceState} />}
          {showsAbsence && <AbsenceChip />}
          {row.removed && <Chip label={FLAG_LABELS.not_booked} tone="caution" />}
        </Row>
      )}
    </>
  );
}

// It stays enabled after the mark, because disabling it would drop the focus.
function StatusButton({ name, status, isMarkable, onPress }) {
  return (
    <Tappable
      aria-label={isMarkable ? `${STATUS_LABELS[status]}. Mark ${name} arrived` : undefined}
      onPress={onPress}
      style={styles.status}
    >
      <Icon name={STATUS_ICONS[status]} size={34} color={ATTENDANCE_TONES[status]} />
      <StyledText
        variant="label"
        color={ATTENDANCE_TONES[status]}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        isCentred
      >
        {STATUS_LABELS[status]}
      </StyledText>
    </Tappable>
  );
}

function MemberRow({ row, status, isAbsent, onMarkArrived, onOpen }) {
  const { tones } = usePalette();
  const isMarkable = canMarkArrived(row);
  const markArrived = () => isMarkable && onMarkArrived(row);

  // The whole row takes a tap. The status button is its equivalent for keyboards and screen readers.
  return (
    <Pressable
      accessible={false}
      role="group"
      aria-label={row.name}
      tabIndex={-1}
      onPress={markArrived}
      style={({ pressed }) => [
        styles.row,
        pressed && isMarkable && { backgroundColor: tones.good.fill },
      ]}
    >
      <MemberLayout
        row={row}
        nameButton={<NameButton name={row.name} rowKey={getAssignmentKey(row)} onOpen={onOpen} />}
        details={<MemberDetails row={row} isAbsent={isAbsent} />}
        statusButton={
          <StatusButton
            name={row.name}
            status={status}
            isMarkable={isMarkable}
            onPress={markArrived}
          />
        }
      />
    </Pressable>
  );
}

function OpenSlotRow({ row, status }) {
  return (
    <ListItem
      leading={<IconWell icon="person-add-outline" tone="neutral" size={44} />}
      title="Nobody assigned"
      subtitle={formatInterval(row)}
      trailing={<AttendanceChip status={status} />}
    />
  );
}

// Each new mark rebuilds every row that has a queued action, so `row` is compared by value.
const areRowsEqual = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);
const arePropsEqual = ({ row, ...previous }, next) =>
  Object.keys(previous).every((name) => previous[name] === next[name]) &&
  areRowsEqual(row, next.row);

export const TeamRow = memo(function TeamRow({ isFirst, isLast, ...props }) {
  return (
    <PanelSegment isFirst={isFirst} isLast={isLast}>
      {props.row.userId ? <MemberRow {...props} /> : <OpenSlotRow {...props} />}
    </PanelSegment>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingLeft: GAP.md },
  nameTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_HEIGHT.target },
  nameOutline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    marginVertical: GAP.xs,
    paddingVertical: GAP.xs,
    paddingLeft: GAP.sm,
    paddingRight: GAP.xs,
    borderRadius: CORNER.well,
    borderWidth: 1,
  },
  name: { minWidth: 0 },
  flags: { maxWidth: '100%', paddingTop: GAP.xs },
  status: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.xs + 2,
  },
});
