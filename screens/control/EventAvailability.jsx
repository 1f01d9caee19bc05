import { AnswerList } from '../../components/Availability';
import { ConfirmSheet, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { useEventAvailability } from '../../hooks/availability/useEventAvailability';
import { formatCount } from '../../utils/text';

export function EventAvailability() {
  const availability = useEventAvailability();
  const { query, selection, reminder, countRows } = availability;

  return (
    <Page title="Who’s available" isFullWidth scrolls={false}>
      <EventSelector selection={selection} />
      <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={76} />}>
        {() => (selection.event ? <AnswerList availability={availability} /> : <NoEventMessage />)}
      </QueryBoundary>
      {reminder.isConfirming && (
        <ConfirmSheet
          title={`Remind ${formatCount(countRows('unanswered'), 'person', 'people')}?`}
          message={`Everyone who hasn’t answered for ${selection.event.name} gets an alert and an e-mail.`}
          confirmLabel="Send reminder"
          isBusy={reminder.isSending}
          error={reminder.error?.message}
          onConfirm={reminder.sendReminder}
          onCancel={() => reminder.setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
