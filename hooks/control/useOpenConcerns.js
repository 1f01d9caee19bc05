import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isAdmin } from '../../rules/roles';
import { openConcernsQuery } from '../../services/api/concerns';
import { showNotification } from '../../services/notifications/notifier';
import { formatConcernHeadline } from '../../utils/concerns';
import { showToast } from '../../utils/toast';
import { useIsWide } from '../common/useIsWide';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';

/** Unacknowledged concerns across events, urgent first. Undefined until loaded, and for non-admins. */
export function useOpenConcerns() {
  const enabled = isAdmin(useCurrentUser());
  return useServerQuery(openConcernsQuery, {}, { enabled }).data?.items;
}

/** Returns a function that opens a concern: beside the inbox if the screen is wide enough. */
export function useShowConcern() {
  const navigation = useNavigation();
  const routeName = useIsWide() ? 'ConcernInbox' : 'ConcernDetail';
  return ({ id, eventId }) => navigation.navigate(routeName, { eventId, concernId: id });
}

export function useOpenConcernSummary({ eventId }) {
  const allConcerns = useOpenConcerns() ?? [];
  const concerns = allConcerns.filter((concern) => !eventId || concern.eventId === eventId);
  const tone = concerns.some((concern) => concern.urgent) ? 'danger' : 'caution';
  return { count: concerns.length, tone };
}

/** Announces a concern that someone else has reported: a toast, and a notification if hidden. */
export function useNewConcernAlert() {
  const user = useCurrentUser();
  const concerns = useOpenConcerns();
  const showConcern = useShowConcern();
  const seenIdsRef = useRef(null);

  const announceConcerns = useEffectEvent((newConcerns) => {
    const [concern, ...others] = newConcerns.filter(({ userId }) => userId !== user.id);
    if (!concern) return;
    const suffix = others.length > 0 ? ` and ${others.length} more` : '';
    const title = 'New concern';
    const body = `${formatConcernHeadline(concern)}${suffix}`;
    showToast(`${title}. ${body}`, {
      tone: concern.urgent ? 'danger' : 'caution',
      action: { label: 'View', onPress: () => showConcern(concern) },
    });
    if (focusManager.isFocused()) return;

    const path = `/events/${concern.eventId}/concerns/${concern.id}`;
    // This rejects without permission. The count in the document title is then the only signal.
    showNotification({ id: concern.id, userId: user.id, title, body, path }).catch(() => {});
  });

  useEffect(() => {
    if (!concerns) return;
    const seenIds = seenIdsRef.current;
    if (seenIds) announceConcerns(concerns.filter(({ id }) => !seenIds.has(id)));
    seenIdsRef.current = new Set([...(seenIds ?? []), ...concerns.map(({ id }) => id)]);
  }, [concerns]);
}
