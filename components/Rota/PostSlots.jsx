import { StyleSheet, View } from 'react-native';
import { GAP, WIDTH } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { PanelSegment, Row } from '../common';
import { PostHeading } from './SectionHeadings';
import { SlotTile } from './SlotTile';

const HEADING_WIDTH = 270;
const MIN_TILE_WIDTH = 215;

/** How many tiles fit side by side, given the result of useWindowDimensions. */
export function getTileColumnCount({ width, fontScale }) {
  const availableWidth =
    width >= WIDTH.wideBreakpoint
      ? Math.min(width - WIDTH.sideBar, WIDTH.widePage) - HEADING_WIDTH
      : width;
  return Math.max(1, Math.floor((availableWidth - 2 * GAP.section) / (MIN_TILE_WIDTH * fontScale)));
}

/** `item` is a "post" item of buildRotaListItems. */
export function PostSlots({ item, event, columnCount, selectedIds, ...handlers }) {
  const isWide = useIsWide();
  return (
    <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
      <View
        role="group"
        aria-label={item.post.name}
        style={[styles.post, isWide && styles.widePost]}
      >
        <View style={isWide && styles.wideHeading}>
          {item.hasHeading && <PostHeading item={item} selectedIds={selectedIds} {...handlers} />}
        </View>
        <Row gap={null} flex={isWide ? 1 : undefined} align="stretch" wraps>
          {item.chunkRows.map((row, index) => (
            // Keyed by index, so that FlashList can recycle the tiles along with the item.
            <View key={index} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
              <SlotTile
                row={row}
                event={event}
                showsTeam={!item.soleTeamName}
                isSelected={selectedIds.has(row.id)}
                {...handlers}
              />
            </View>
          ))}
        </Row>
      </View>
    </PanelSegment>
  );
}

const styles = StyleSheet.create({
  post: { padding: GAP.xs },
  widePost: { flexDirection: 'row' },
  wideHeading: { width: HEADING_WIDTH, paddingTop: GAP.xs + 1 },
  cell: { padding: GAP.xs },
});
