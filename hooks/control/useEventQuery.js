import { useServerQuery } from '../data/useServerQuery';

/** Runs `query` for the event in `selection`, the result of useSelectedEvent, once there is one. */
export function useEventQuery(query, { event }, options) {
  return useServerQuery(query, { eventId: event?.id }, { enabled: Boolean(event), ...options });
}
