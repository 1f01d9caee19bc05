import { formatExcess, formatPercent, OCCUPANCY_TONES } from '../../utils/headcounts';
import { joinParts } from '../../utils/text';
import { Chip } from '../common';

/** `occupancy` is the result of computeOccupancy. */
export function OccupancyChip({ occupancy, ...chipProps }) {
  const { level } = occupancy;
  const label = joinParts(
    formatPercent(occupancy),
    level === 'over' && formatExcess(occupancy),
    level === 'near' && (occupancy.percent === 100 ? 'Full' : 'Nearly full'),
  );
  if (label === '') return null;
  return (
    <Chip
      label={label}
      tone={OCCUPANCY_TONES[level]}
      icon={level === 'over' && 'warning'}
      {...chipProps}
    />
  );
}
