import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { getRowStatus, listCountedRows } from '../../utils/board';
import { countRows, hasReleasableRow } from '../../utils/teams';
import { Button, EmptyMessage, KeyedList } from '../common';
import { TeamFilters } from './TeamFilters';
import { TeamPostHeading } from './TeamPostHeading';
import { TeamRow } from './TeamRow';

const TeamContext = createContext(null);

function PostCell({ postId }) {
  const team = useContext(TeamContext);
  const postRows = team.filters.rowsByPost.get(postId);
  const shiftRows = listCountedRows(postRows, team.now);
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
  const { scopedRows, listsEveryoneOnPost } = team.filters;
  if (team.isWholeEvent || !listsEveryoneOnPost || !hasReleasableRow(scopedRows, team.now)) {
    return null;
  }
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
      icon="search"
      title="Nobody matches"
      action={{ label: 'Show everyone', tone: 'brand', onPress: filters.clearFilters }}
    />
  );
}

function renderCell({ item: { type, key, isFirst, isLast } }) {
  if (type === 'post') return <PostCell postId={key} />;
  return <RowCell rowKey={key} isFirst={isFirst} isLast={isLast} />;
}

/** `team` is the result of useTeam. */
export function TeamList({ team }) {
  return (
    <TeamContext value={team}>
      <KeyedList
        data={team.filters.listItems}
        renderItem={renderCell}
        header={<ListHeader />}
        footer={<ReleaseButton />}
        empty={<NoMatchesMessage />}
      />
    </TeamContext>
  );
}

const styles = StyleSheet.create({ releaseButton: { marginTop: GAP.section } });
