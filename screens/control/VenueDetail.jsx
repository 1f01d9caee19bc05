import {
  Button,
  EmptyMessage,
  ListItem,
  Page,
  Panel,
  QueryBoundary,
} from '../../components/common';
import { FloorSwitcher, PlanView } from '../../components/Plan';
import { FloorSheet, PostSheet, ZoneSheet } from '../../components/Venues';
import { useVenueDetail } from '../../hooks/control/useVenueDetail';
import { excludeArchived, listFloorPosts } from '../../utils/venues';

export function VenueDetail({ route }) {
  const detail = useVenueDetail(route.params.venueId);
  const { floor, editor, openEditor, closeEditor } = detail;

  function renderFloor() {
    if (!floor)
      return (
        <EmptyMessage
          icon="layers-outline"
          title="No floors yet"
          message="Add a floor, even if there is only one."
        />
      );
    const pins = listFloorPosts(floor).map((post) => ({
      ...post,
      label: post.name,
      onPress: () => openEditor({ post }),
    }));
    return (
      <>
        <FloorSwitcher floors={detail.floors} value={floor.id} onChange={detail.selectFloor} />
        <PlanView floor={floor} pins={pins} style={{ height: 380 }} />
        {excludeArchived(floor.zones).map((zone) => (
          <Panel
            key={zone.id}
            isList
            title={zone.name}
            subtitle={`Capacity ${zone.capacity}`}
            action={
              <Button
                label="Add post"
                tone="brand"
                size="small"
                onPress={() => detail.addPost(zone.id)}
              />
            }
          >
            {excludeArchived(zone.posts).map((post) => (
              <ListItem
                key={post.id}
                icon="location-outline"
                title={post.name}
                onPress={() => openEditor({ post })}
              />
            ))}
          </Panel>
        ))}
        <Button label="Add zone" icon="add" tone="brand" onPress={detail.addZone} />
      </>
    );
  }

  return (
    <Page
      title={detail.venue?.name ?? 'Venue'}
      isFullWidth
      actions={<Button label="Add floor" size="small" onPress={detail.addFloor} />}
    >
      <QueryBoundary query={detail.query}>{renderFloor}</QueryBoundary>
      {editor.floor && <FloorSheet floor={editor.floor} onClose={closeEditor} />}
      {editor.zone && <ZoneSheet zone={editor.zone} onClose={closeEditor} />}
      {editor.post && <PostSheet post={editor.post} floor={floor} onClose={closeEditor} />}
    </Page>
  );
}
