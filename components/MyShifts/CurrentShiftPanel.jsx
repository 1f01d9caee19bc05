import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BRAND, PALETTES } from '../../constants/palettes';
import { GAP } from '../../constants/tokens';
import { PaletteContext } from '../../hooks/common/usePalette';
import { getDisplayStatus, isInCheckInWindow } from '../../rules/attendance';
import { formatInterval, getLondonDate } from '../../rules/time';
import { formatRelativeDate, hasShiftEnded } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { Button, Column, Panel, Row, StyledText } from '../common';
import { AttendanceChip } from '../Status';

function getPrimaryAction(shift, now) {
  const badgeAction = { routeName: 'Badge', icon: 'qr-code-outline' };
  if (shift.status === 'arrived')
    return { ...badgeAction, heading: 'On shift now', label: 'Open badge' };
  if (isInCheckInWindow(shift, now)) {
    return { ...badgeAction, heading: 'Check-in is open', label: 'Open badge to check in' };
  }
  return { routeName: 'ShiftDetail', heading: 'Your next shift', label: 'View shift' };
}

export function CurrentShiftPanel({ shift, now }) {
  const navigation = useNavigation();
  const { routeName, icon, heading, label } = getPrimaryAction(shift, now);
  const status = getDisplayStatus(shift, now);

  const isPreCheckDue =
    status === 'arrived' &&
    Boolean(shift.checklistTemplateId) &&
    !shift.preCheckedAt &&
    !hasShiftEnded(shift, now);
  return (
    <Panel style={styles.panel}>
      {/* The panel is navy in both schemes, where the dark palette's fills would not stand out. */}
      <PaletteContext value={PALETTES.light}>
        <Column gap="xs">
          <Row justify="space-between">
            <StyledText variant="bodyStrong" color={BRAND.hiVis}>
              {heading}
            </StyledText>
            {status !== 'expected' && <AttendanceChip status={status} />}
          </Row>
          <StyledText variant="hero" color={BRAND.white}>
            {shift.postName}
          </StyledText>
          <StyledText variant="section" color={BRAND.white}>
            {joinParts(formatRelativeDate(getLondonDate(shift.start), now), formatInterval(shift))}
          </StyledText>
          <StyledText color={BRAND.mutedOnNavy}>
            {`${shift.eventName}\n${shift.venueName}`}
          </StyledText>
        </Column>
        <Column gap="sm">
          <Button
            label={label}
            icon={icon}
            tone="hiVis"
            size="large"
            onPress={() => navigation.navigate(routeName, { shiftId: shift.id })}
          />
          {isPreCheckDue && (
            <Button
              label="Start your pre-check"
              icon="clipboard-outline"
              tone="brand"
              onPress={() => navigation.navigate('PreCheck', { shiftId: shift.id })}
            />
          )}
        </Column>
      </PaletteContext>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GAP.xl, backgroundColor: BRAND.navy, borderColor: BRAND.navy },
});
