import { createContext, memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { getRowStatus } from '../../utils/board';
import { countRows } from '../../utils/teams';
import { Button, EmptyMessage, VirtualList } from '../common';
import { TeamFilters } from './TeamFilters';
import { TeamPostHeading } from './TeamPostHeading';
import { TeamRow } from './TeamRow';

// Cells read their data from this context, so a mark does not re-render and re-measure the list.
const TeamContext = createContext(null);

function PostCell({ postId }) {
  const team = useContext(TeamContext);
  const postRows = team.rowsByPost.get(postId);
  const shiftRows = postRows.filter((row) => !row.removed);
  return (
    <TeamPostHeading
      postName={postRows[0].postName}
      zoneName={postRows[0].zoneName}
      presentCount={countRows(shiftRows, team.now).onPost}
      shiftCount={shiftRows.length}
      preCheck={team.latestPreCheckByPost.get(postId)}
    />
  );
}

function RowCell({ rowKey, isFirst, isLast }) {
  const team = useContext(TeamContext);
  const row = team.rowByKey.get(rowKey);
  return (
    <TeamRow
      row={row}
      status={getRowStatus(row, team.now)}
      isAbsent={Boolean(team.findAbsence(row))}
      isFirst={isFirst}
      isLast={isLast}
      onMarkArrived={team.markArrived}
      onOpen={team.showRow}
    />
  );
}

function ListHeader() {
  return <TeamFilters filters={useContext(TeamContext).filters} />;
}

function ReleaseButton() {
  const team = useContext(TeamContext);
  if (team.filters.counts.onPost === 0 || team.isWholeEvent) return null;
  return (
    <Button
      label="Release team"
      icon="exit-outline"
      tone="brand"
      onPress={() => team.setIsReleasing(true)}
      style={styles.releaseButton}
    />
  );
}

function NoMatchesMessage() {
  const { filters } = useContext(TeamContext);
  return (
    <EmptyMessage
      icon="checkmark-done"
      title="Nobody matches"
      action={{ label: 'Show everyone', tone: 'brand', onPress: filters.clearFilters }}
    />
  );
}

function renderCell({ item: { type, key, isFirst, isLast } }) {
  if (type === 'post') return <PostCell postId={key} />;
  return <RowCell rowKey={key} isFirst={isFirst} isLast={isLast} />;
}

const haveSameKeys = (previous, next) =>
  previous.items.length === next.items.length &&
  previous.items.every((item, index) => item.key === next.items[index].key);

const CellList = memo(function CellList({ items }) {
  return (
    <VirtualList
      data={items}
      renderItem={renderCell}
      header={<ListHeader />}
      footer={<ReleaseButton />}
      empty={<NoMatchesMessage />}
    />
  );
}, haveSameKeys);

/** `team` is the result of useTeam. */
export function TeamList({ team }) {
  return (
    <TeamContext value={team}>
      <CellList items={team.filters.listItems} />
    </TeamContext>
  );
}

const styles = StyleSheet.create({ releaseButton: { marginTop: GAP.section } });
