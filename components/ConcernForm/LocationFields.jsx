import { StyleSheet } from 'react-native';
import { joinParts } from '../../utils/text';
import { listFloorPosts } from '../../utils/venues';
import { FieldFrame, Notice, SelectField } from '../common';
import { FloorSwitcher, PlanView } from '../Plan';

/** `form` and `location` come from useConcernForm. */
export function LocationFields({ form, location }) {
  const { event, floors, floor, hasPin, nearestPost, selectFloor, placePin } = location;
  if (!floor) {
    const message = event
      ? 'This event’s venue has no plan yet. Tell control by radio, or choose another event.'
      : 'Choose the event that this is about.';
    return <Notice tone="caution" message={message} />;
  }

  const { x, y } = form.values;
  const pin = { id: 'concern', x, y, label: 'Concern pin', icon: 'alert', tone: 'danger' };
  const posts = floors.flatMap(listFloorPosts);
  const postOptions = posts.map((post) => ({
    value: post.id,
    label: post.name,
    description: joinParts(post.zoneName, floors.find(({ id }) => id === post.floorId).label),
  }));

  return (
    <>
      <FloorSwitcher floors={floors} value={floor.id} onChange={selectFloor} />
      <FieldFrame error={form.errors.x}>
        <PlanView
          floor={floor}
          pins={hasPin ? [pin] : []}
          caption={hasPin ? 'Tap the plan to move the pin' : 'Tap the plan to place a pin'}
          onPressPlan={(point) => placePin({ floorId: floor.id, ...point })}
          style={styles.plan}
        />
      </FieldFrame>
      {posts.length > 0 && (
        <SelectField
          label="Nearest post"
          placeholder="Or choose a post"
          options={postOptions}
          value={nearestPost?.id}
          onChange={(postId) => placePin(posts.find(({ id }) => id === postId))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plan: { width: '100%', aspectRatio: 1.15 } });
