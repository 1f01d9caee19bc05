import { Icon } from '../common';

/** The box of a checkbox row. The row itself carries the role and state. */
export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={22}
      color={isChecked ? 'brand' : 'faint'}
    />
  );
}
