import { useEffect, useEffectEvent, useState } from 'react';
import { groupBy } from '../../rules/collections';
import { getLondonDate } from '../../rules/time';
import { myAlertsQuery } from '../../services/api/alerts';
import { showErrorToast } from '../../utils/toast';
import { useIsScreenFocused } from '../common/useIsScreenFocused';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';
import { useOpenAlert } from './useOpenAlert';

const listUnreadIds = (query) =>
  (query.data?.items ?? []).filter((alert) => !alert.isRead).map((alert) => alert.id);

export const useAlertSummary = () => ({
  count: listUnreadIds(useServerQuery(myAlertsQuery)).length,
});

export function useAlertList() {
  const submitAction = useSubmitAction();
  const isFocused = useIsScreenFocused();
  const query = useServerQuery(myAlertsQuery);
  const unreadIds = listUnreadIds(query);

  // Retained so that an alert stays highlighted for this visit after it is marked as read.
  const [newIds, setNewIds] = useState([]);
  const arrivedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (isFocused && arrivedIds.length > 0) setNewIds([...newIds, ...arrivedIds]);

  const markUnreadAsRead = useEffectEvent(() =>
    submitAction('markAlertsRead', { alertIds: unreadIds }).catch(showErrorToast),
  );
  useEffect(() => {
    if (newIds.length > 0) markUnreadAsRead();
  }, [newIds]);

  const alertsByDate = groupBy(query.data?.items ?? [], (alert) => getLondonDate(alert.createdAt));
  return {
    query,
    now: useNow(60_000),
    days: [...alertsByDate].map(([date, alerts]) => ({ date, alerts })),
    newIds,
    openAlert: useOpenAlert(),
  };
}
