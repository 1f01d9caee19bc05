import { AlertDay, PermissionNotice } from '../../components/Alerts';
import { EmptyMessage, Page, QueryBoundary } from '../../components/common';
import { useAlertList } from '../../hooks/steward/useAlertList';

export function Alerts() {
  const { query, now, days, newIds, openAlert } = useAlertList();

  function renderDays() {
    if (days.length === 0) {
      return (
        <EmptyMessage
          icon="notifications-outline"
          title="No alerts yet"
          message="Bookings, shift changes and certificate reminders appear here."
        />
      );
    }
    return days.map((day) => (
      <AlertDay key={day.date} {...day} newIds={newIds} now={now} onOpen={openAlert} />
    ));
  }

  return (
    <Page title="Alerts">
      <PermissionNotice />
      <QueryBoundary query={query}>{renderDays}</QueryBoundary>
    </Page>
  );
}
