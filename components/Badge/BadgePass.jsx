import { StyleSheet } from 'react-native';
import { BRAND, PALETTES } from '../../constants/palettes';
import { GAP } from '../../constants/tokens';
import { PaletteContext } from '../../hooks/common/usePalette';
import { isLapsed } from '../../rules/licences';
import { formatShiftTimes } from '../../rules/shiftText';
import { describeUserRole } from '../../utils/users';
import { Column, Panel, Portrait, Row, StyledText } from '../common';
import { LicenceChip } from '../Status';
import { RotatingCode } from './RotatingCode';

const LAPSED_COLOUR = PALETTES.light.tones.danger.ink;

// These limits keep the header short enough for the whole QR code to fit on a small phone.
const MAX_HEADER_FONT_SCALE = 1.15;
const MAX_FULL_SIZE_NAME_LENGTH = 22;

function PassHeader({ user, licence }) {
  const backgroundColor = isLapsed(licence?.state) ? LAPSED_COLOUR : BRAND.navy;
  const nameVariant = user.name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'section' : 'name';
  const textProps = { color: BRAND.white, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  return (
    <PaletteContext value={PALETTES.light}>
      <Row gap="lg" style={[styles.header, { backgroundColor }]}>
        <Portrait name={user.name} photoUrl={user.photoUrl} size={84} tone="hiVis" />
        <Column flex={1} gap="xs" align="flex-start">
          <StyledText variant={nameVariant} {...textProps}>
            {user.name}
          </StyledText>
          <StyledText {...textProps}>{describeUserRole(user)}</StyledText>
          {licence && <LicenceChip state={licence.state} />}
        </Column>
      </Row>
    </PaletteContext>
  );
}

export function BadgePass({ user, shift, licence }) {
  return (
    <Panel isList>
      <PassHeader user={user} licence={licence} />
      <Column gap="sm" style={styles.body}>
        <RotatingCode />
        <Column gap={null}>
          <StyledText variant="section" isCentred>
            {shift.postName}
          </StyledText>
          <StyledText color="second" isCentred>
            {formatShiftTimes(shift)}
          </StyledText>
        </Column>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ header: { padding: GAP.lg }, body: { padding: GAP.md } });
