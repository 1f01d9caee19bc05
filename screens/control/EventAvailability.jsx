import { AnswerList } from '../../components/Availability';
import { ConfirmSheet } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { useEventAvailability } from '../../hooks/control/useEventAvailability';
import { formatCount } from '../../utils/text';

export function EventAvailability() {
  const availability = useEventAvailability();
  const { query, selection, reminder, countRows } = availability;

  return (
    <EventPage
      title="Who’s available"
      selection={selection}
      query={query}
      renderEvent={() => <AnswerList availability={availability} />}
    >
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
    </EventPage>
  );
}
