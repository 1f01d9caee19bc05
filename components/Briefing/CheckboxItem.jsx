import { Icon, ListItem } from '../common';

export function CheckboxItem({ isChecked, ...props }) {
  return (
    <ListItem
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={28}
          color={isChecked ? 'brand' : 'faint'}
        />
      }
      {...props}
    />
  );
}
