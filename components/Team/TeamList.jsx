import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { getRowStatus } from '../../utils/board';
import { countRows } from '../../utils/teams';
import { Button, EmptyMessage, VirtualList } from '../common';
import { TeamFilters } from './TeamFilters';
import { TeamPostHeading } from './TeamPostHeading';
import { TeamRow } from './TeamRow';

/** `team` is the result of useTeam. */
export function TeamList({ team }) {
  const { filters, now } = team;

  function renderPostHeading({ postId, postName, zoneName }) {
    const postRows = team.rowsByPost.get(postId).filter((row) => !row.removed);
    return (
      <TeamPostHeading
        postName={postName}
        zoneName={zoneName}
        presentCount={countRows(postRows, now).onPost}
        shiftCount={postRows.length}
        preCheck={team.latestPreCheckByPost.get(postId)}
      />
    );
  }

  function renderItem({ item }) {
    if (item.type === 'post') return renderPostHeading(item.rows[0]);
    return (
      <TeamRow
        row={item.row}
        status={getRowStatus(item.row, now)}
        isAbsent={Boolean(team.findAbsence(item.row))}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onMarkArrived={team.markArrived}
        onOpen={team.showRow}
      />
    );
  }

  const releaseButton = (
    <Button
      label="Release team"
      icon="exit-outline"
      tone="brand"
      onPress={() => team.setIsReleasing(true)}
      style={styles.releaseButton}
    />
  );

  return (
    <VirtualList
      data={filters.listItems}
      renderItem={renderItem}
      header={<TeamFilters filters={filters} />}
      footer={filters.counts.onPost > 0 && !team.isWholeEvent ? releaseButton : null}
      empty={
        <EmptyMessage
          icon="checkmark-done"
          title="Nobody matches"
          action={{ label: 'Show everyone', tone: 'brand', onPress: filters.clearFilters }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ releaseButton: { marginTop: GAP.section } });
