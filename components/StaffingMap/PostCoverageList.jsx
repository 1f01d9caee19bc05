import { describeCoverage, describePost } from '../../utils/coverage';
import { Chip, EmptyMessage, ListItem, PanelSegment, VirtualList } from '../common';

export function PostCoverageList({ header, posts, onPressPost }) {
  function renderPost({ item: post, index }) {
    const { tone, text, label } = describeCoverage(post.coverage);
    return (
      <PanelSegment isFirst={index === 0} isLast={index === posts.length - 1}>
        <ListItem
          title={post.name}
          subtitle={describePost(post)}
          trailing={post.coverage && <Chip label={text ?? label} tone={tone} />}
          onPress={() => onPressPost(post.id)}
        />
      </PanelSegment>
    );
  }
  return (
    <VirtualList
      data={posts}
      header={header}
      renderItem={renderPost}
      empty={<EmptyMessage icon="location-outline" title="No posts on this floor" />}
    />
  );
}
