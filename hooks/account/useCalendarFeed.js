import { useState } from 'react';
import { Linking } from 'react-native';
import { buildCalendarUrl, calendarFeedQuery } from '../../services/api/calendar';
import { showToast } from '../../utils/toast';
import { useAsyncTask } from '../common/useAsyncTask';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';

const NO_CALENDAR_APP_MESSAGE = 'No calendar app opened. Add the address to your calendar by hand.';

export function useCalendarFeed() {
  const { serverUrl } = useSession();
  const submitAction = useSubmitAction();
  const query = useServerQuery(calendarFeedQuery);
  // "reset", "stop" or null.
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const feedUrl = query.data?.token ? buildCalendarUrl(serverUrl, query.data.token) : null;

  const submitFeedAction = (kind, title) =>
    submitAction(kind, {}, { summary: { title }, successMessage: title });
  const resetFeed = () => submitFeedAction('resetCalendarFeed', 'New calendar address');
  const stopFeed = () => submitFeedAction('stopCalendarFeed', 'Calendar address turned off');

  const openCalendarApp = () =>
    Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast(NO_CALENDAR_APP_MESSAGE, { tone: 'caution' }),
    );

  return {
    query,
    feedUrl,
    creation: useAsyncTask(resetFeed),
    openCalendarApp,
    actionToConfirm,
    setActionToConfirm,
    confirmAction: actionToConfirm === 'stop' ? stopFeed : resetFeed,
  };
}
