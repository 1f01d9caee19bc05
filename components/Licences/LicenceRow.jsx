import { StyleSheet } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useIsWide } from '../../hooks/common/useIsWide';
import { formatDate } from '../../rules/time';
import { formatExpiry, getStateChip } from '../../utils/certificates';
import { joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';
import { Chip, Column, Icon, ListItem, Row, StyledText, Tappable } from '../common';

function BookingText({ row: { holder, hasUnlicensedShift } }) {
  const booking = holder.nextShiftDate
    ? `Next shift ${formatDate(holder.nextShiftDate)}`
    : 'Not booked';
  return (
    <>
      <StyledText variant="support" color="second">
        {booking}
      </StyledText>
      {hasUnlicensedShift && (
        <StyledText variant="support" color="danger">
          Not covered for a booked shift
        </StyledText>
      )}
    </>
  );
}

function TableCell({ flex, title, detail, variant }) {
  return (
    <Column flex={flex} gap={null}>
      <StyledText variant={variant}>{title}</StyledText>
      {detail !== '' && (
        <StyledText variant="support" color="second">
          {detail}
        </StyledText>
      )}
    </Column>
  );
}

export function LicenceRow({ row, today, onPress }) {
  const { holder, typeName, state } = row;
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const expiry = ['missing', 'rejected'].includes(state)
    ? null
    : formatExpiry(row.expiresOn, today);
  const chips = (
    <>
      <Chip {...getStateChip(state)} />
      {row.isUnchecked && <Chip label="Unchecked" tone="info" />}
    </>
  );

  if (!isWide) {
    return (
      <ListItem
        title={holder.name}
        subtitle={typeName}
        trailing={!isNarrow && chips}
        onPress={onPress}
      >
        {expiry && <StyledText variant="support">{expiry}</StyledText>}
        <BookingText row={row} />
        {isNarrow && (
          <Row gap="xs" wraps>
            {chips}
          </Row>
        )}
      </ListItem>
    );
  }
  return (
    <Tappable onPress={onPress} style={styles.tableRow}>
      <TableCell
        flex={3}
        variant="bodyStrong"
        title={holder.name}
        detail={describeUserRole(holder)}
      />
      <TableCell flex={4} title={typeName} detail={joinParts(row.number, expiry)} />
      <Row flex={2.5} gap="xs" wraps>
        {chips}
      </Row>
      <Column flex={3} gap={null}>
        <BookingText row={row} />
      </Column>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: MIN_HEIGHT.row,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
  },
});
