import { toOptions } from '../../utils/text';
import { Segments, SelectField } from '../common';

const MAX_SEGMENT_COUNT = 4;

export function FloorSwitcher({ floors, value, onChange }) {
  if (floors.length < 2) return null;
  if (floors.length > MAX_SEGMENT_COUNT) {
    return (
      <SelectField label="Floor" options={toOptions(floors)} value={value} onChange={onChange} />
    );
  }
  return (
    <Segments
      label="Floor"
      isLabelHidden
      options={toOptions(floors)}
      value={value}
      onChange={onChange}
    />
  );
}
