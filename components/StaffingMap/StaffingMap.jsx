import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useStaffingMap } from '../../hooks/common/useStaffingMap';
import { buildConcernPin, buildPostPin } from '../../utils/coverage';
import { Column, EmptyMessage, Row } from '../common';
import { FloorSwitcher, PlanView } from '../Plan';
import { MapLegend } from './MapLegend';
import { PostCoverageList } from './PostCoverageList';
import { PostStaffingSheet } from './PostStaffingSheet';

/**
 * Posts coloured by staffing, and concerns, on each floor's plan. `mapData` is `{ floors,
 * slotGroups, rows, concerns, ownPostId, now }`, where `rows` are the board rows that the user may see.
 */
export function StaffingMap({ mapData, hasPostList, onPressConcern, onPressRow }) {
  const { floor, posts, highlightedPostId, openedPost, selectFloor, openPost, closePost } =
    useStaffingMap(mapData);
  const isWide = useIsWide();
  if (!floor) {
    return (
      <EmptyMessage
        icon="map-outline"
        title="No plan to show"
        message="The map appears once control has added the venue’s floors and posts."
      />
    );
  }

  const concerns = mapData.concerns.filter((concern) => concern.floorId === floor.id);
  const pins = [
    ...posts.map((post) => ({
      ...buildPostPin(post),
      isHighlighted: post.isOwn || post.id === highlightedPostId,
      onPress: () => openPost(post.id),
    })),
    ...concerns.map((concern) => ({
      ...buildConcernPin(concern),
      onPress: () => onPressConcern(concern),
    })),
  ];
  const ownPost = posts.find((post) => post.isOwn);
  const Container = isWide ? Row : Column;

  return (
    <Container flex={1} align="stretch" gap={isWide ? 'lg' : null}>
      <Column flex={2} style={styles.map}>
        <FloorSwitcher floors={mapData.floors} value={floor.id} onChange={selectFloor} />
        <PlanView
          floor={floor}
          pins={pins}
          caption={ownPost && `Your post: ${ownPost.name}`}
          style={styles.plan}
        />
        <MapLegend posts={posts} concernCount={concerns.length} />
      </Column>
      {hasPostList && (
        <Column flex={1} style={isWide && styles.sideList}>
          <PostCoverageList key={floor.id} posts={posts} onPressPost={openPost} />
        </Column>
      )}
      {openedPost && (
        <PostStaffingSheet
          post={openedPost}
          rows={mapData.rows}
          now={mapData.now}
          onPressRow={onPressRow}
          onClose={closePost}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  map: { paddingBottom: GAP.md },
  plan: { flex: 1 },
  sideList: { minWidth: 280, maxWidth: 340 },
});
