import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { storeDraft } from '../../redux/draftsSlice';
import { useSession } from './useSession';

/** Per-account state that survives a restart. Returns `[value, setValue]`; null deletes it. */
export function useDraft(draftKey) {
  const key = `${useSession()?.scopeId}.${draftKey}`;
  const dispatch = useDispatch();
  const draft = useSelector((state) => state.drafts[key]);
  const setDraft = useCallback((value) => dispatch(storeDraft({ key, value })), [dispatch, key]);
  return [draft, setDraft];
}
