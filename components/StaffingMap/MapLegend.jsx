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

/** What each colour means, and how many of the floor's `posts` have it. */
export function MapLegend({ posts, concernCount }) {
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
      <LegendItem icon="warning" color="info" label="Concerns" count={concernCount} />
    </Row>
  );
}
