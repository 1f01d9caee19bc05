import { StyleSheet } from 'react-native';
import { BRAND, PALETTES } from '../../constants/palettes';
import { GAP } from '../../constants/tokens';
import { isLapsed } from '../../rules/licences';
import { formatInterval } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';
import { Column, Panel, Portrait, Row, StyledText } from '../common';
import { LicenceChip } from '../Status';
import { RotatingCode } from './RotatingCode';

const LAPSED_COLOUR = PALETTES.light.tones.danger.ink;

export function BadgePass({ user, shift, licence }) {
  const backgroundColor = isLapsed(licence?.state) ? LAPSED_COLOUR : BRAND.navy;
  return (
    <Panel isList>
      <Row gap="lg" style={[styles.section, { backgroundColor }]}>
        <Portrait name={user.name} photoUrl={user.photoUrl} size={84} tone="hiVis" />
        <Column flex={1} gap="xs" align="flex-start">
          <StyledText variant="name" color={BRAND.white}>
            {user.name}
          </StyledText>
          <StyledText color={BRAND.white}>{describeUserRole(user)}</StyledText>
          {licence && <LicenceChip state={licence.state} />}
        </Column>
      </Row>
      <Column gap="sm" style={styles.section}>
        <RotatingCode />
        <StyledText variant="section" isCentred>
          {joinParts(shift.postName, formatInterval(shift))}
        </StyledText>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ section: { padding: GAP.lg } });
