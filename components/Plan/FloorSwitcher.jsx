import { toOptions } from '../../utils/text';
import { Segments } from '../common';

export function FloorSwitcher({ floors, value, onChange }) {
  if (floors.length < 2) return null;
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
