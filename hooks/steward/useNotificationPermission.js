import { useQuery } from '@tanstack/react-query';
import {
  askForNotificationPermission,
  getNotificationPermission,
} from '../../services/notifications/notifier';

/** A query, so that `permission` is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: getNotificationPermission,
  });
  return { permission, requestPermission: () => askForNotificationPermission().finally(refetch) };
}
