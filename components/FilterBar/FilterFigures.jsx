import { Figures } from '../common';

/** Figures that toggle `filters.status`. A figure with no `status` is not pressable. */
export function FilterFigures({ figures, filters, onChange }) {
  function addToggle({ status, ...figure }) {
    if (!status) return figure;
    const isSelected = status === filters.status;
    return {
      ...figure,
      isSelected,
      onPress: () => onChange({ status: isSelected ? null : status }),
    };
  }
  return <Figures figures={figures.map(addToggle)} />;
}
