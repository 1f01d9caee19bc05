import { useSelector } from 'react-redux';
import { ACTION_KINDS } from '../../services/offline/actionKinds';

// The kind is unknown if a newer release queued the action in another browser tab.
const hasReducer = (action, query) => ACTION_KINDS[action.kind]?.applyTo?.[query.name];

// Ignores retry bookkeeping, which changes an action's object but not its effect.
const haveSameClientIds = (a, b) =>
  a.length === b.length && a.every((action, index) => action.clientId === b[index].clientId);

/** The queued actions that have a reducer for `query`. */
export function usePendingActions(query, isFocused) {
  return useSelector(
    (state) =>
      state.sync.actions.filter(
        (action) => action.state !== 'refused' && hasReducer(action, query),
      ),
    // A screen lower in the stack does not render again until it is focused.
    (previous, next) => !isFocused || haveSameClientIds(previous, next),
  );
}
