import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BRAND, PALETTES } from '../../constants/palettes';
import { GAP, HEADER_TEXT_LIMITS } from '../../constants/tokens';
import { PaletteContext } from '../../hooks/common/usePalette';
import { getDisplayStatus, isInCheckInWindow } from '../../rules/attendance';
import { formatInterval, getLondonDate } from '../../rules/time';
import { formatRelativeDate, hasShiftEnded } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { Button, Column, Panel, Row, StyledText } from '../common';
import { ShiftChips } from './ShiftChips';

function getPrimaryAction(shift, now) {
  const badgeAction = { routeName: 'Badge', icon: 'qr-code-outline' };
  if (shift.status === 'arrived')
    return { ...badgeAction, heading: 'On shift now', label: 'Open badge' };
  if (isInCheckInWindow(shift, now)) {
    return { ...badgeAction, heading: 'Check-in is open', label: 'Open badge to check in' };
  }
  return { routeName: 'ShiftDetail', heading: 'Your next shift', label: 'View shift' };
}

/** The text is limited to keep the main button on screen. The shift's row has it in full. */
function ShiftSummary({ heading, shift, now }) {
  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" wraps>
        <StyledText variant="bodyStrong" color={BRAND.hiVis} {...HEADER_TEXT_LIMITS}>
          {heading}
        </StyledText>
        <ShiftChips shift={shift} now={now} style={styles.chips} />
      </Row>
      <StyledText variant="hero" color={BRAND.white} {...HEADER_TEXT_LIMITS}>
        {shift.postName}
      </StyledText>
      <StyledText variant="section" color={BRAND.white}>
        {joinParts(formatRelativeDate(getLondonDate(shift.start), now), formatInterval(shift))}
      </StyledText>
      <StyledText color={BRAND.mutedOnNavy} {...HEADER_TEXT_LIMITS} numberOfLines={3}>
        {`${shift.eventName}\n${shift.venueName}`}
      </StyledText>
    </Column>
  );
}

export function CurrentShiftPanel({ shift, now }) {
  const navigation = useNavigation();
  const { routeName, icon, heading, label } = getPrimaryAction(shift, now);
  const openScreen = (name) => navigation.navigate(name, { shiftId: shift.id });
  const isPreCheckDue =
    getDisplayStatus(shift, now) === 'arrived' &&
    Boolean(shift.checklistTemplateId) &&
    !shift.preCheckedAt &&
    !hasShiftEnded(shift, now);

  return (
    <Panel style={styles.panel}>
      {/* The panel is navy in both schemes, where the dark palette's fills would not stand out. */}
      <PaletteContext value={PALETTES.light}>
        <ShiftSummary heading={heading} shift={shift} now={now} />
        <Column gap="sm">
          <Button
            label={label}
            icon={icon}
            tone="hiVis"
            size="large"
            onPress={() => openScreen(routeName)}
          />
          {isPreCheckDue && (
            <Button
              label="Start your pre-check"
              icon="clipboard-outline"
              tone="brand"
              onPress={() => openScreen('PreCheck')}
            />
          )}
        </Column>
      </PaletteContext>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GAP.xl, backgroundColor: BRAND.navy, borderColor: BRAND.navy },
  chips: { maxWidth: '100%' },
});
