import { StyleSheet } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { GAP } from '../../constants/tokens';
import { describeUserRole } from '../../utils/users';
import { Column, Panel, Portrait, Row, StyledText } from '../common';

export function ProfileSummary({ user }) {
  return (
    <Panel style={styles.panel}>
      <Row gap="lg">
        <Portrait name={user.name} photoUrl={user.photoUrl} size={72} tone="hiVis" />
        <Column flex={1} gap={null}>
          <StyledText variant="name" color={BRAND.white}>
            {user.name}
          </StyledText>
          <StyledText color={BRAND.white}>{describeUserRole(user)}</StyledText>
          <StyledText variant="support" color={BRAND.mutedOnNavy}>
            {user.orgName}
          </StyledText>
          <StyledText variant="support" color={BRAND.mutedOnNavy}>
            {user.email}
          </StyledText>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GAP.xl, backgroundColor: BRAND.navy, borderColor: BRAND.navy },
});
