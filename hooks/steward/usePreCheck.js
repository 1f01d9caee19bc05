import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { storeDraft } from '../../redux/draftsSlice';
import { formatTimeRelativeTo } from '../../rules/time';
import { checklistTemplatesQuery } from '../../services/api/checklists';
import { myShiftsQuery } from '../../services/api/myShifts';
import { useNow } from '../common/useNow';
import { useDraft } from '../data/useDraft';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useOwnShift } from './useOwnShift';

const DRAFT_PREFIX = 'preCheck.';

export function usePreCheck(shiftId) {
  const { query: shiftQuery, shift } = useOwnShift(shiftId);
  const templateQuery = useServerQuery(checklistTemplatesQuery);
  const template = templateQuery.data?.items.find(({ id }) => id === shift?.checklistTemplateId);
  const draftKey = `${DRAFT_PREFIX}${shiftId}.${shift?.postId}`;
  const [draft] = useDraft(draftKey);
  const [isRepeating, setIsRepeating] = useState(false);

  return {
    query: combineQueries(shiftQuery, templateQuery),
    now: useNow(),
    shift,
    template,
    draftKey,
    isFormOpen:
      Boolean(template) && !shift.removed && (!shift.preCheckedAt || isRepeating || Boolean(draft)),
    setIsRepeating,
  };
}

export function usePreCheckSummary({ shiftId }) {
  const { shift } = useOwnShift(shiftId);
  const now = useNow();
  if (!shift?.checklistTemplateId) return { description: 'No checklist' };
  if (!shift.preCheckedAt) return null;
  return { tone: 'good', description: `Done ${formatTimeRelativeTo(shift.preCheckedAt, now)}` };
}

/** Keeps checklists available offline, and deletes the drafts of shifts that are no longer listed. */
export function usePreCheckStorage() {
  const store = useStore();
  const { scopeId } = useSession();
  const shifts = useServerQuery(myShiftsQuery).data?.items;
  useServerQuery(checklistTemplatesQuery);

  useEffect(() => {
    if (!shifts) return;
    for (const [key, draft] of Object.entries(store.getState().drafts)) {
      const isOrphaned =
        key.startsWith(`${scopeId}.${DRAFT_PREFIX}`) &&
        !shifts.some(({ id }) => id === draft.shiftId);
      if (isOrphaned) store.dispatch(storeDraft({ key, value: null }));
    }
  }, [shifts, scopeId, store]);
}
