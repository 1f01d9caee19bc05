import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../hooks/steward/useNotificationPermission';
import { Button, Notice, Row } from '../common';

const MESSAGES = {
  prompt: 'Turn them on to hear about shift changes sooner.',
  blocked: 'Allow notifications for Tabard in your settings.',
  unsupported: 'On an iPhone, add Tabard to your Home Screen to get them.',
};

export function PermissionNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (!MESSAGES[permission]) return null;
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      message={`${MESSAGES[permission]} Every alert is e-mailed too.`}
    >
      {permission === 'prompt' && (
        <Row>
          <Button label="Turn on notifications" size="small" onPress={requestPermission} />
        </Row>
      )}
      {permission === 'blocked' && Platform.OS !== 'web' && (
        <Row>
          <Button label="Open settings" size="small" onPress={() => Linking.openSettings()} />
        </Row>
      )}
    </Notice>
  );
}
