import { ListItem, Panel, Sheet } from '../common';

/** Lists `pins` that no amount of zoom can separate. */
export function ClusterSheet({ pins, onClose }) {
  function openPin(pin) {
    onClose();
    pin.onPress();
  }
  return (
    <Sheet title="At this spot" onClose={onClose}>
      <Panel isList>
        {pins.map((pin) => (
          <ListItem
            key={pin.id}
            icon={pin.icon ?? 'location'}
            tone={pin.tone}
            title={pin.label}
            onPress={() => openPin(pin)}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
