import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatCount, joinParts } from '../../utils/text';
import { excludeArchived } from '../../utils/venues';
import {
  Button,
  Chip,
  Column,
  EmptyMessage,
  Heading,
  IconButton,
  ListItem,
  PanelSegment,
  Row,
  SearchField,
  VirtualList,
} from '../common';
import { PagedArchivedList } from '../Setup';

const MAX_POSTS_WITHOUT_SEARCH = 15;

function ZoneHeading({ zone, detail }) {
  const postCount = formatCount(excludeArchived(zone.posts).length, 'post');
  const actions = (
    <Row gap="xs">
      <IconButton
        label={`Edit ${zone.name}`}
        icon="create-outline"
        onPress={() => detail.openEditor({ zone })}
      />
      <IconButton
        label={`Add post to ${zone.name}`}
        icon="add"
        tone="brand"
        onPress={() => detail.addPost(zone.id)}
      />
    </Row>
  );
  return (
    <View style={styles.zoneHeading}>
      <Heading
        title={zone.name}
        subtitle={joinParts(`Capacity ${zone.capacity.toLocaleString('en-GB')}`, postCount)}
        action={actions}
      />
    </View>
  );
}

function PostItem({ post, detail }) {
  const checklist = detail.checklists.find(({ id }) => id === post.checklistTemplateId);
  const requiredTypes = detail.certificateTypes.filter(({ id }) =>
    post.requiredTypeIds.includes(id),
  );
  return (
    <ListItem
      title={post.name}
      subtitle={joinParts(
        post.checklistTemplateId ? checklist?.name : 'No checklist',
        ...requiredTypes.map((type) => type.name),
      )}
      trailing={post.critical && <Chip label="Critical" icon="star" tone="brand" />}
      onPress={() => detail.openEditor({ post })}
    />
  );
}

/** The zones and posts of the selected floor. `detail` is the result of useVenueDetail. */
export function ZoneList({ detail, header }) {
  const { searchText } = detail;
  const isSearchable = detail.posts.length > MAX_POSTS_WITHOUT_SEARCH || searchText !== '';

  const renderItem = ({ item }) => (
    <View style={item.isLast && styles.spaced}>
      <PanelSegment isFirst={item.type === 'zone'} isLast={item.isLast}>
        {item.type === 'zone' ? (
          <ZoneHeading zone={item.zone} detail={detail} />
        ) : (
          <PostItem post={item.post} detail={detail} />
        )}
      </PanelSegment>
    </View>
  );

  return (
    <VirtualList
      data={detail.listItems}
      renderItem={renderItem}
      header={
        <Column style={styles.spaced}>
          {header}
          <Heading
            title="Zones and posts"
            action={<Button label="Add zone" tone="brand" size="small" onPress={detail.addZone} />}
          />
          {isSearchable && (
            <SearchField label="Search posts" value={searchText} onChange={detail.setSearchText} />
          )}
        </Column>
      }
      empty={
        detail.zones.length > 0 ? (
          <EmptyMessage
            icon="search"
            title="No matches on this floor"
            message="Try fewer letters."
          />
        ) : (
          <EmptyMessage
            icon="grid-outline"
            title="No zones yet"
            message="A zone is a stand, terrace or area with its own capacity. Add one, then place its posts."
          />
        )
      }
      footer={<PagedArchivedList archive={detail.archive} />}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: GAP.md },
  zoneHeading: { paddingLeft: GAP.lg, paddingRight: GAP.md, paddingVertical: GAP.md },
});
