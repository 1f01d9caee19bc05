import { StyleSheet } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { GAP, MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { describeUserRole } from '../../utils/users';
import { Column, Panel, Portrait, Row, StyledText } from '../common';

export function ProfileSummary({ user }) {
  const Layout = useIsNarrow() ? Column : Row;
  return (
    <Panel style={styles.panel}>
      <Layout>
        <Portrait name={user.name} photoUrl={user.photoUrl} size={72} tone="hiVis" />
        <Column gap={null} style={styles.details}>
          <StyledText
            variant="name"
            color={BRAND.white}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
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
      </Layout>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: GAP.xl, backgroundColor: BRAND.navy, borderColor: BRAND.navy },
  details: { flexShrink: 1 },
});
