import { COVERAGE_LABELS } from '../../rules/coverage';
import { COVERAGE_TONES } from '../../utils/coverage';
import { Icon, Row, StyledText } from '../common';
import { getPinColours } from '../Plan';

function LegendItem({ icon, color, label, count }) {
  if (count === 0) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size={12} color={color} />
      <StyledText variant="support" color="second" isNumeric>
        {label} {count}
      </StyledText>
    </Row>
  );
}

/** What each colour means, and how many of the floor's `posts` or `concerns` have it. */
export function MapLegend({ posts, concerns }) {
  const urgentCount = concerns.filter((concern) => concern.urgent).length;
  return (
    <Row gap="md" wraps style={{ rowGap: 0 }}>
      {Object.entries(COVERAGE_LABELS).map(([level, label]) => (
        <LegendItem
          key={level}
          icon="ellipse"
          color={getPinColours(COVERAGE_TONES[level]).fill}
          label={label}
          count={posts.filter((post) => post.coverage?.level === level).length}
        />
      ))}
      <LegendItem icon="warning" color="danger" label="Urgent" count={urgentCount} />
      <LegendItem
        icon="warning"
        color="info"
        label={urgentCount > 0 ? 'Other concerns' : 'Concerns'}
        count={concerns.length - urgentCount}
      />
    </Row>
  );
}
