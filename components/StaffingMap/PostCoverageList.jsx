import { describeCoverage } from '../../utils/coverage';
import { joinParts } from '../../utils/text';
import { Chip, EmptyMessage, ListItem, PanelSegment, VirtualList } from '../common';

export function PostCoverageList({ posts, onPressPost }) {
  function renderPost({ item: post, index }) {
    const { tone, text, label } = describeCoverage(post.coverage);
    return (
      <PanelSegment isFirst={index === 0} isLast={index === posts.length - 1}>
        <ListItem
          title={post.name}
          subtitle={joinParts(
            post.isOwn && 'Your post',
            post.zoneName,
            post.critical && 'Critical',
          )}
          trailing={post.coverage && <Chip label={text ?? label} tone={tone} />}
          onPress={() => onPressPost(post.id)}
        />
      </PanelSegment>
    );
  }
  return (
    <VirtualList
      data={posts}
      renderItem={renderPost}
      empty={<EmptyMessage icon="location-outline" title="No posts on this floor" />}
    />
  );
}
