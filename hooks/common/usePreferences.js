import { useDispatch, useSelector } from 'react-redux';
import { updatePreferences } from '../../settings/preferencesSlice';

/** Returns `[preferences, update(changes)]`. */
export function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useSelector((state) => state.preferences);
  return [preferences, (changes) => dispatch(updatePreferences(changes))];
}
