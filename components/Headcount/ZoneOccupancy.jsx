import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { isOverCapacity } from '../../rules/headcounts';
import { formatNumber } from '../../rules/schemas/fields';
import { formatCapacity, formatHeadcountAge } from '../../utils/headcounts';
import { joinParts } from '../../utils/text';
import { Icon, Panel, Row, StyledText, Tappable } from '../common';
import { HeadcountChart } from './HeadcountChart';
import { OccupancyChip } from './OccupancyChip';

export function ZoneOccupancy({ zone, now, onPress }) {
  const { tones } = usePalette();
  const { latest } = zone;
  const isOver = isOverCapacity(zone);
  return (
    <Tappable onPress={onPress} style={styles.stretched}>
      <Panel
        title={zone.name}
        subtitle={joinParts(zone.floorLabel, formatCapacity(zone))}
        action={<Icon name="chevron-forward" size={18} color="faint" />}
        style={[styles.stretched, styles.panel, isOver && { borderColor: tones.danger.ink }]}
      >
        {latest ? (
          <>
            <Row gap="sm" justify="space-between" wraps>
              <StyledText variant="hero" color={isOver ? 'danger' : 'strong'} isNumeric>
                {formatNumber(latest.count)}
              </StyledText>
              <OccupancyChip occupancy={zone.occupancy} />
            </Row>
            <HeadcountChart zone={zone} />
            <StyledText variant="support" color="second">
              Counted {formatHeadcountAge(latest, now)} by {latest.userName}
            </StyledText>
          </>
        ) : (
          <StyledText color="second">Not counted yet</StyledText>
        )}
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  panel: { gap: GAP.md },
});
