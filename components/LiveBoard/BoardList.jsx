import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useHasPainted } from '../../hooks/common/useHasPainted';
import { getRowStatus, listCountedRows } from '../../utils/board';
import { PanelSegment, Row, StyledText, VirtualList } from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { BoardFilters } from './BoardFilters';
import { BoardRow } from './BoardRow';

// How far beyond the viewport rows are rendered. None is until the visible rows have been drawn.
const DRAW_DISTANCE = 400;

/** `rows` are all of one post's rows, including those that a filter hides. */
function PostHeading({ rows, now }) {
  const [{ postName, zoneName }] = rows;
  const countedRows = listCountedRows(rows, now);
  const arrivedCount = countedRows.filter((row) => getRowStatus(row, now) === 'arrived').length;
  return (
    <Row gap={null} align="baseline" wraps style={styles.heading}>
      <StyledText role="heading" aria-level={2} variant="bodyStrong">
        {postName}
      </StyledText>
      <Row gap="sm" align="baseline" justify="space-between" style={styles.details}>
        <StyledText variant="support" color="second" numberOfLines={2}>
          {zoneName}
        </StyledText>
        <StyledText variant="label" color="second" isNumeric style={styles.count}>
          {arrivedCount} of {countedRows.length} on post
        </StyledText>
      </Row>
    </Row>
  );
}

/** `board` is the result of useBoardFilters. `rowProps` are passed to each BoardRow. */
export function BoardList({ board, now, ...rowProps }) {
  const hasPainted = useHasPainted();

  function renderItem({ item }) {
    if (item.type === 'post')
      return <PostHeading rows={board.rowsByPost.get(item.key)} now={now} />;
    return (
      <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
        <BoardRow row={item.row} now={now} {...rowProps} />
      </PanelSegment>
    );
  }
  return (
    <VirtualList
      data={board.listItems}
      renderItem={renderItem}
      drawDistance={hasPainted ? DRAW_DISTANCE : 0}
      header={<BoardFilters board={board} />}
      empty={<NoMatchesMessage onClear={board.clearFilters} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    columnGap: GAP.sm,
    paddingTop: GAP.lg,
    paddingBottom: GAP.sm,
    paddingHorizontal: GAP.xs,
  },
  count: { flexShrink: 0 },
  details: { flexGrow: 1, maxWidth: '100%' },
});
