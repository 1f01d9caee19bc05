import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Chip } from './Chip';
import { IconWell } from './Icon';
import { Column } from './Layout';
import { Panel } from './Panel';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

/** `count` is shown as a chip in `tone` when it is above zero. */
export function Tile({ icon, title, description, count, tone = 'danger', onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.stretched}>
      <Panel style={[styles.stretched, styles.tile]}>
        <IconWell icon={icon} />
        <Column gap={null}>
          <StyledText variant="bodyStrong">{title}</StyledText>
          {Boolean(description) && (
            <StyledText variant="support" color="second">
              {description}
            </StyledText>
          )}
        </Column>
        {/* Last, so that the accessible name starts with the title. */}
        {count > 0 && (
          <Column style={styles.count}>
            <Chip label={String(count)} tone={tone} />
          </Column>
        )}
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  tile: { gap: GAP.md },
  count: { position: 'absolute', top: GAP.lg, right: GAP.lg },
});
