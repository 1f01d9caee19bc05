import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { isAdmin } from '../../rules/roles';
import { EmptyMessage } from '../common';

const ADMIN_MESSAGE = {
  icon: 'shield-checkmark-outline',
  tone: 'good',
  title: 'No concerns reported',
  message: 'Stewards’ reports and pre-check issues appear here within seconds.',
};

// A captain's list is also empty at an event that they do not work, so it proves nothing.
const CAPTAIN_MESSAGE = {
  icon: 'file-tray-outline',
  title: 'No concerns to show',
  message: 'If you are working this event, stewards’ reports appear here within seconds.',
};

export function NoConcernsMessage() {
  return <EmptyMessage {...(isAdmin(useCurrentUser()) ? ADMIN_MESSAGE : CAPTAIN_MESSAGE)} />;
}
