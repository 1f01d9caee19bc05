import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatTimeRelativeTo } from '../../rules/time';
import { POST_CHECK_STATES } from '../../utils/preChecks';
import { formatCount, joinParts } from '../../utils/text';
import { Chip, Column, ListItem, PanelSegment, StyledText, VirtualList } from '../common';
import { FilterBar, FilterFigures, NoMatchesMessage } from '../FilterBar';

function describeChecks({ checks, state }, now) {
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
  const isChecked = checks.length > 0;
  const unresolvedCount = checks.reduce((sum, check) => sum + check.unresolvedCount, 0);
  const chipLabel = unresolvedCount > 0 ? formatCount(unresolvedCount, 'issue') : label;
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={post.postName}
      subtitle={joinParts(post.zoneName, post.critical && 'Critical')}
      trailing={<Chip label={chipLabel} tone={tone} />}
      onPress={isChecked ? onPress : undefined}
    >
      {isChecked && (
        <StyledText variant="support" color="second">
          {describeChecks(post, now)}
        </StyledText>
      )}
    </ListItem>
  );
}

/** `status` is the result of usePreCheckStatus. */
export function PostCheckList({ status }) {
  const { allPosts, posts, now, filters, updateFilters, clearFilters } = status;
  const figures = ['issues', 'not_done', 'done'].map((state) => ({
    ...POST_CHECK_STATES[state],
    value: allPosts.filter((post) => post.state === state).length,
    status: state,
  }));

  return (
    <VirtualList
      data={posts}
      header={
        <Column style={styles.header}>
          <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
          <FilterBar searchLabel="Search post or zone" filters={filters} onChange={updateFilters} />
        </Column>
      }
      empty={<NoMatchesMessage title="No posts match" onClear={clearFilters} />}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === posts.length - 1}>
          <PostCheckRow post={item} now={now} onPress={() => status.setSelectedPostId(item.id)} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: GAP.md } });
