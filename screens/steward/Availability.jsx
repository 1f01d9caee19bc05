import { AnswerPanel, AnswerSheet, EventCalendar } from '../../components/Availability';
import { Button, EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { useMyAvailability } from '../../hooks/steward/useMyAvailability';
import { formatDate } from '../../rules/time';
import { formatCount } from '../../utils/text';

function describeProgress({ hasEvents, unansweredEvents }) {
  if (!hasEvents) return null;
  if (unansweredEvents.length === 0) return 'Nothing left to answer';
  return `${formatCount(unansweredEvents.length, 'event')} to answer`;
}

export function Availability() {
  const availability = useMyAvailability();
  const { calendar, editedEvent, setEditedEvent } = availability;
  const [nextUnansweredEvent] = availability.unansweredEvents;
  const actions = nextUnansweredEvent && nextUnansweredEvent.date !== calendar.selectedDate && (
    <Button
      label="Answer next"
      tone="brand"
      size="small"
      onPress={() => calendar.selectDate(nextUnansweredEvent.date)}
    />
  );

  function renderCalendar() {
    if (!availability.hasEvents) {
      return (
        <EmptyMessage
          icon="calendar-outline"
          title="No upcoming events"
          message="When control adds an event, you can say here whether you can work it."
        />
      );
    }
    const linkedMonthStart = calendar.selectedDate ? calendar.monthStart : calendar.nextMonthStart;
    return (
      <>
        <EventCalendar calendar={calendar} today={availability.today} />
        {calendar.listedEvents.map((event) => (
          <AnswerPanel
            key={event.eventId}
            event={event}
            onSelect={(state) => availability.selectAnswer(event, state)}
            onEdit={() => setEditedEvent(event)}
          />
        ))}
        {linkedMonthStart && (
          <Button
            label={`Show all of ${formatDate(linkedMonthStart, 'MMMM')}`}
            tone="brand"
            onPress={() => calendar.selectMonth(linkedMonthStart)}
          />
        )}
      </>
    );
  }

  return (
    <Page title="Availability" subtitle={describeProgress(availability)} actions={actions}>
      <QueryBoundary
        query={availability.query}
        placeholder={<LoadingRows headerHeight={320} rowCount={2} />}
      >
        {renderCalendar}
      </QueryBoundary>
      {editedEvent && <AnswerSheet event={editedEvent} onClose={() => setEditedEvent(null)} />}
    </Page>
  );
}
