import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../hooks/steward/useNotificationPermission';
import { Notice } from '../common';

const MESSAGES = {
  prompt: 'Turn them on to hear about shift changes sooner.',
  blocked: 'Allow notifications for Tabard in your settings.',
  unsupported: 'On an iPhone, add Tabard to your Home Screen to get them.',
};

export function PermissionNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (!MESSAGES[permission]) return null;

  const actionsByPermission = {
    prompt: { label: 'Turn on notifications', onPress: requestPermission },
    blocked: Platform.OS !== 'web' && {
      label: 'Open settings',
      onPress: () => Linking.openSettings(),
    },
  };
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      message={`${MESSAGES[permission]} Every alert is e-mailed too.`}
      action={actionsByPermission[permission]}
    />
  );
}
