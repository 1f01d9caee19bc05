import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { buildConcernPin, buildPostPin, hasDifferentPlan } from '../../utils/coverage';
import { Column, Notice } from '../common';
import { FloorSwitcher, PlanView } from '../Plan';
import { MapLegend } from './MapLegend';

const DIFFERENT_PLAN_MESSAGE =
  'A concern marked “?” was pinned on a different plan of this floor. Open it to see where.';

/** `selection` is the result of useStaffingMap. `planStyle` sets the height of the plan. */
export function FloorMap({ mapData, selection, planStyle, onPressConcern }) {
  const { floor, posts, highlightedPostId, selectFloor, openPost } = selection;
  const concerns = mapData.concerns.filter((concern) => concern.floorId === floor.id);
  const ownPost = posts.find((post) => post.isOwn);
  const pins = [
    ...posts.map((post) => ({
      ...buildPostPin(post),
      isHighlighted: post.isOwn || post.id === highlightedPostId,
      onPress: () => openPost(post.id),
    })),
    ...concerns.map((concern) => ({
      ...buildConcernPin(concern, floor),
      onPress: () => onPressConcern(concern),
    })),
  ];

  return (
    <Column style={styles.container}>
      <FloorSwitcher floors={mapData.floors} value={floor.id} onChange={selectFloor} />
      {/* The key resets the zoom, so that each floor opens with all its pins in view. */}
      <PlanView
        key={floor.id}
        floor={floor}
        pins={pins}
        caption={ownPost && `Your post: ${ownPost.name}`}
        style={planStyle}
      />
      <MapLegend posts={posts} concerns={concerns} />
      {concerns.some((concern) => hasDifferentPlan(concern, floor)) && (
        <Notice message={DIFFERENT_PLAN_MESSAGE} />
      )}
      <Notice tone="caution" message={mapData.warning} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingBottom: GAP.md } });
