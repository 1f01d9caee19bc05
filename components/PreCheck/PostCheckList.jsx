import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { formatTimeRelativeTo } from '../../rules/time';
import { POST_CHECK_STATES } from '../../utils/preChecks';
import { formatCount, joinParts } from '../../utils/text';
import { Chip, Column, ListItem, Panel, StyledText, VirtualList } from '../common';
import { FilterBar, FilterFigures, NoMatchesMessage } from '../FilterBar';

function describeChecks({ checks, state }, now) {
  if (checks.length === 0) return 'Nobody has checked it yet';
  const { userName, at, issueCount } = checks.at(-1);
  return joinParts(
    `${userName}, ${formatTimeRelativeTo(at, now)}`,
    checks.length > 1 && formatCount(checks.length, 'check'),
    state === 'done' && issueCount > 0 && 'Issues closed',
  );
}

function PostCheckRow({ post, now, onPress }) {
  const { label, tone, icon } = POST_CHECK_STATES[post.state];
  const { checks } = post;
  const unresolvedCount = checks.reduce((sum, check) => sum + check.unresolvedCount, 0);
  const chipLabel = unresolvedCount > 0 ? formatCount(unresolvedCount, 'issue') : label;
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={post.postName}
      subtitle={joinParts(post.zoneName, post.critical && 'Critical')}
      trailing={<Chip label={chipLabel} tone={tone} />}
      onPress={checks.length > 0 ? onPress : undefined}
    >
      <StyledText variant="support" color="second">
        {describeChecks(post, now)}
      </StyledText>
    </ListItem>
  );
}

/** `status` is the result of usePreCheckStatus. */
export function PostCheckList({ status }) {
  const { allPosts, posts, now, filters, updateFilters, clearFilters } = status;
  const columnCount = useIsWide() ? 2 : 1;
  const figures = ['issues', 'not_done', 'done'].map((state) => ({
    ...POST_CHECK_STATES[state],
    value: allPosts.filter((post) => post.state === state).length,
    status: state,
  }));

  return (
    <View style={styles.grid}>
      <VirtualList
        data={posts}
        numColumns={columnCount}
        header={
          <Column style={styles.header}>
            <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
            <FilterBar
              searchLabel="Search post or zone"
              filters={filters}
              onChange={updateFilters}
            />
          </Column>
        }
        empty={<NoMatchesMessage title="No posts match" onClear={clearFilters} />}
        renderItem={({ item }) => (
          <Panel isList style={styles.post}>
            <PostCheckRow post={item} now={now} onPress={() => status.setSelectedPostId(item.id)} />
          </Panel>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -GAP.xs },
  header: { paddingHorizontal: GAP.xs, paddingBottom: GAP.sm },
  post: { flexGrow: 1, margin: GAP.xs },
});
