import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { getRowStatus } from '../../utils/board';
import { PanelSegment, Row, StyledText, VirtualList } from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { BoardFilters } from './BoardFilters';
import { BoardRow } from './BoardRow';

function PostHeading({ rows, now }) {
  const [{ postName, zoneName }] = rows;
  const bookedRows = rows.filter((row) => !row.removed);
  const arrivedCount = bookedRows.filter((row) => getRowStatus(row, now) === 'arrived').length;
  return (
    <Row gap="sm" align="baseline" style={styles.heading}>
      <StyledText role="heading" aria-level={2} variant="bodyStrong">
        {postName}
      </StyledText>
      <StyledText variant="support" color="second" numberOfLines={1} style={styles.zone}>
        {zoneName}
      </StyledText>
      <StyledText variant="label" color="second" isNumeric style={styles.count}>
        {arrivedCount} of {bookedRows.length} on post
      </StyledText>
    </Row>
  );
}

/** `board` is the result of useBoardFilters. `rowProps` are passed to each BoardRow. */
export function BoardList({ board, now, ...rowProps }) {
  function renderItem({ item }) {
    if (item.type === 'post') return <PostHeading rows={item.rows} now={now} />;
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
      header={<BoardFilters board={board} />}
      empty={<NoMatchesMessage onClear={board.clearFilters} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: GAP.lg, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
  count: { flexShrink: 0 },
  zone: { flex: 1 },
});
