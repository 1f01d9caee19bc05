import { StyleSheet, useWindowDimensions } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useMenu } from '../../hooks/common/useMenu';
import { Column, IconWell, Panel, Row, StyledText, Tappable, useMenuItem } from '../common';

const MIN_TILE_WIDTH = 96;

function ActionTile({ item, shiftId }) {
  const { icon, tone, title, description, onPress } = useMenuItem(item, { shiftId });
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable onPress={onPress} style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}>
      <Panel style={styles.tile}>
        <IconWell icon={icon} tone={tone} />
        <Column gap={null}>
          <StyledText variant="bodyStrong" isCentred>
            {title}
          </StyledText>
          <StyledText variant="support" color="second" isCentred>
            {description}
          </StyledText>
        </Column>
      </Panel>
    </Tappable>
  );
}

export function ShiftActions({ shiftId }) {
  return (
    <Row gap="sm" align="stretch" wraps>
      {useMenu('shift').map((item) => (
        <ActionTile key={item.name} item={item} shiftId={shiftId} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: GAP.sm, paddingHorizontal: GAP.xs },
});
