import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatTimeRelativeTo } from '../../rules/time';
import { POST_CHECK_STATES } from '../../utils/preChecks';
import { formatCount, joinParts } from '../../utils/text';
import {
  Chip,
  Column,
  EmptyMessage,
  Figures,
  ListItem,
  PanelSegment,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';

function PostCheckRow({ post, now, onPress }) {
  const { label, tone, icon } = POST_CHECK_STATES[post.state];
  const { checks } = post;
  const latestCheck = checks.at(-1);
  const unresolvedCount = checks.reduce((sum, check) => sum + check.unresolvedCount, 0);
  const chipLabel = unresolvedCount > 0 ? formatCount(unresolvedCount, 'issue') : label;
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={post.postName}
      subtitle={joinParts(post.zoneName, post.critical && 'Critical post')}
      trailing={<Chip label={chipLabel} tone={tone} />}
      onPress={latestCheck && onPress}
    >
      {latestCheck && (
        <StyledText variant="support" color="second">
          {joinParts(
            `${latestCheck.userName}, ${formatTimeRelativeTo(latestCheck.at, now)}`,
            checks.length > 1 && formatCount(checks.length, 'check'),
            unresolvedCount === 0 && latestCheck.issueCount > 0 && 'Issues closed',
          )}
        </StyledText>
      )}
    </ListItem>
  );
}

/** `status` is the result of usePreCheckStatus. */
export function PostCheckList({ status }) {
  const { allPosts, posts, now, stateFilter, setStateFilter, searchText, setSearchText } = status;
  const figures = ['issues', 'not_done', 'done'].map((state) => ({
    ...POST_CHECK_STATES[state],
    value: allPosts.filter((post) => post.state === state).length,
    isSelected: stateFilter === state,
    onPress: () => setStateFilter(stateFilter === state ? null : state),
  }));

  return (
    <VirtualList
      data={posts}
      header={
        <Column style={styles.header}>
          <Figures figures={figures} />
          <SearchField label="Search post or zone" value={searchText} onChange={setSearchText} />
        </Column>
      }
      empty={<EmptyMessage icon="search" title="No posts match" message="Try another filter." />}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === posts.length - 1}>
          <PostCheckRow post={item} now={now} onPress={() => status.setSelectedPostId(item.id)} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: GAP.md } });
