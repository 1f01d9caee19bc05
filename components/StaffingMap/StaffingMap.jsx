import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useStaffingMap } from '../../hooks/common/useStaffingMap';
import { Column, EmptyMessage, Row } from '../common';
import { FloorMap } from './FloorMap';
import { PostCoverageList } from './PostCoverageList';
import { PostStaffingSheet } from './PostStaffingSheet';

const MIN_PLAN_HEIGHT = 260;
// The share of the window's height that the plan takes when the posts are listed below it.
const PLAN_HEIGHT_RATIO = 0.42;

function MapLayout({ hasPostList, ...mapProps }) {
  const { floor, posts, openPost } = mapProps.selection;
  const isWide = useIsWide();
  const windowHeight = useWindowDimensions().height;

  if (hasPostList && !isWide) {
    const height = Math.max(MIN_PLAN_HEIGHT, windowHeight * PLAN_HEIGHT_RATIO);
    const header = <FloorMap {...mapProps} planStyle={{ height }} />;
    return <PostCoverageList header={header} posts={posts} onPressPost={openPost} />;
  }
  return (
    <Row flex={1} align="stretch" gap="lg">
      <Column flex={2}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <FloorMap {...mapProps} planStyle={styles.flexiblePlan} />
        </ScrollView>
      </Column>
      {hasPostList && (
        <Column flex={1} style={styles.sideList}>
          <PostCoverageList key={floor.id} posts={posts} onPressPost={openPost} />
        </Column>
      )}
    </Row>
  );
}

/**
 * Posts coloured by staffing, and concerns, on each floor's plan. `mapData` is `{ floors, slotGroups,
 * rows, concerns, ownPostId, now, warning }`, where `rows` are the board rows that the user may see.
 */
export function StaffingMap({ mapData, onPressRow, ...layoutProps }) {
  const selection = useStaffingMap(mapData);
  if (!selection.floor) {
    return (
      <EmptyMessage
        icon="map-outline"
        title="No plan to show"
        message="The map appears once control has added the venue’s floors and posts."
      />
    );
  }
  return (
    <>
      <MapLayout mapData={mapData} selection={selection} {...layoutProps} />
      {selection.openedPost && (
        <PostStaffingSheet
          post={selection.openedPost}
          rows={mapData.rows}
          now={mapData.now}
          onPressRow={onPressRow}
          onClose={selection.closePost}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  flexiblePlan: { flexGrow: 1, height: MIN_PLAN_HEIGHT },
  sideList: { minWidth: 280, maxWidth: 340 },
});
