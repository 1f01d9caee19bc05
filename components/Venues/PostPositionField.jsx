import { useMemo } from 'react';
import { useIsWide } from '../../hooks/common/useIsWide';
import { abbreviatePostName, excludeArchived } from '../../utils/venues';
import { FieldFrame } from '../common';
import { PlanView } from '../Plan';

const PLAN_HEIGHT = 300;
const WIDE_PLAN_HEIGHT = 520;

/** Sets `x` and `y` of a post `form`. The zone's other posts are shown for reference. */
export function PostPositionField({ form, floor }) {
  const isWide = useIsWide();
  const { id, zoneId, x, y } = form.values;

  const pins = useMemo(() => {
    const zonePosts = excludeArchived(floor.zones.find((zone) => zone.id === zoneId).posts);
    const otherPins = zonePosts
      .filter((post) => post.id !== id)
      .map((post) => ({
        id: post.id,
        x: post.x,
        y: post.y,
        label: post.name,
        text: abbreviatePostName(post.name),
        tone: 'neutral',
      }));
    const ownPin = { id: 'post', x, y, label: 'This post', isHighlighted: true };
    return x === null ? otherPins : [...otherPins, ownPin];
  }, [floor, id, zoneId, x, y]);

  function setPosition(point) {
    form.setValue('x', point.x);
    form.setValue('y', point.y);
  }

  return (
    <FieldFrame label={`Position on ${floor.label}`} error={form.errors.x}>
      <PlanView
        floor={floor}
        caption={`Tap the plan to ${x === null ? 'place' : 'move'} the post.`}
        pins={pins}
        onPressPlan={setPosition}
        style={{ height: isWide ? WIDE_PLAN_HEIGHT : PLAN_HEIGHT }}
      />
    </FieldFrame>
  );
}
