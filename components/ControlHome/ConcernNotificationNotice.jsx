import { useNotificationPermission } from '../../hooks/steward/useNotificationPermission';
import { ListItem, Panel } from '../common';

export function ConcernNotificationNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'prompt') return null;
  return (
    <Panel isList>
      <ListItem
        icon="notifications-off-outline"
        tone="caution"
        title="Turn on notifications"
        subtitle="To hear of a new concern while Tabard is behind another window"
        onPress={requestPermission}
      />
    </Panel>
  );
}
