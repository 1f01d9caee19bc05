import { useState } from 'react';
import { getDistinctValues } from '../../rules/collections';
import { computeOccupancy } from '../../rules/headcounts';
import { LIMITS } from '../../rules/limits';
import { formatNumber } from '../../rules/schemas/fields';
import { headcountSchema } from '../../rules/schemas/headcounts';
import { validateSchema } from '../../rules/schemas/validate';
import { boardQuery } from '../../services/api/board';
import { playSuccessHaptic } from '../../services/device/haptics';
import { formatExcess } from '../../utils/headcounts';
import { showToast } from '../../utils/toast';
import { useNow } from '../common/useNow';
import { useSchemaForm } from '../common/useSchemaForm';
import { useDraft } from '../data/useDraft';
import { useServerQuery } from '../data/useServerQuery';
import { QUEUED_MESSAGE, useSubmitAction } from '../data/useSubmitAction';
import { useIsOnline } from '../data/useSyncStatus';
import { useLedEvent } from './useLedEvent';
import { TEAM_POLL_MS } from './useTeamRows';
import { useZoneHeadcounts } from './useZoneHeadcounts';

const countSchema = headcountSchema.pick(['count']);
const MAX_DIGITS = String(LIMITS.headcount).length;

/** The zone of the captain's posts at `eventId`, or undefined if they span several zones. */
function useTeamZoneId(eventId, enabled) {
  const rows =
    useServerQuery(boardQuery, { eventId }, { enabled, pollMs: TEAM_POLL_MS }).data?.items ?? [];
  const zoneIds = getDistinctValues(rows.map((row) => row.zoneId));
  return zoneIds.length === 1 ? zoneIds[0] : undefined;
}

export function useHeadcount({ eventId, zoneId: initialZoneId }) {
  const submitAction = useSubmitAction();
  const isOnline = useIsOnline();
  const { query: eventQuery, event, eventLabel, leadsEveryTeam } = useLedEvent(eventId);
  const { zonesQuery, zones } = useZoneHeadcounts(event);
  const [lastZoneId, setLastZoneId] = useDraft('lastHeadcountZoneId');
  const [selectedZoneId, selectZone] = useState(initialZoneId);
  const teamZoneId = useTeamZoneId(eventId, !leadsEveryTeam);
  const zoneId = selectedZoneId ?? teamZoneId ?? lastZoneId;
  const zone = zones.length === 1 ? zones[0] : zones.find(({ id }) => id === zoneId);

  async function saveHeadcount({ count }) {
    const occupancy = computeOccupancy({ count, capacity: zone.capacity });
    const isOver = occupancy.level === 'over';
    await submitAction(
      'recordHeadcount',
      { eventId, zoneId: zone.id, count },
      {
        summary: { title: `Headcount of ${formatNumber(count)}: ${zone.name}`, detail: event.name },
        successMessage: isOver ? null : 'Headcount saved',
      },
    );
    if (isOver) {
      const savedMessage = isOnline ? 'Saved.' : QUEUED_MESSAGE;
      showToast(`${savedMessage} ${formatExcess(occupancy)}: tell control by radio.`, {
        tone: 'danger',
      });
    }
    playSuccessHaptic();
    setLastZoneId(zone.id);
  }

  const form = useSchemaForm({
    schema: countSchema,
    initialValues: { count: '' },
    onSubmit: saveHeadcount,
  });
  const countText = form.values.count;
  const setCountText = (text) => form.setValue('count', text);
  const { value, errors } = validateSchema(countSchema, form.values);
  const enteredCount = errors ? null : value.count;
  // Until a count is entered, the meter and the plus and minus keys use the zone's latest count.
  const count = countText === '' ? (zone?.latest?.count ?? 0) : enteredCount;

  function adjustCount(difference) {
    setCountText(String(Math.min(Math.max((count ?? 0) + difference, 0), LIMITS.headcount)));
  }

  return {
    query: event ? zonesQuery : eventQuery,
    now: useNow(),
    event,
    eventLabel,
    zones,
    zone,
    selectZone,
    form,
    countText,
    countError: countText === '' ? null : errors?.count,
    canSave: Boolean(zone) && enteredCount !== null,
    occupancy: zone && count !== null ? computeOccupancy({ count, capacity: zone.capacity }) : null,
    setCountText,
    appendDigit: (digit) =>
      setCountText((countText + digit).replace(/^0+(?=\d)/, '').slice(0, MAX_DIGITS)),
    deleteDigit: () => setCountText(countText.slice(0, -1)),
    adjustCount,
  };
}
