import { useState } from 'react';
import { ledEventsQuery } from '../../services/api/captains';
import { findDefaultEvent } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';

/** The result is also a `selection` for EventSelector. */
export function useCaptainHome() {
  const now = useNow(60_000);
  const query = useServerQuery(ledEventsQuery);
  const [selectedId, selectEvent] = useState(null);
  const events = query.data?.items ?? [];
  const event = events.find(({ id }) => id === selectedId) ?? findDefaultEvent(events, now);
  return { query, event, events, selectEvent };
}
