import { useState } from 'react';
import { useSubmitAction } from '../data/useSubmitAction';

export function useAccountActions(user) {
  const submitAction = useSubmitAction();
  // "edit", "portrait", a key of `confirmableActions`, or null.
  const [sheetName, setSheetName] = useState(null);

  const submitUserAction = (kind, successMessage, changes) =>
    submitAction(
      kind,
      { id: user.id, ...changes },
      { summary: { title: `${successMessage}: ${user.name}` }, successMessage },
    );

  const confirmableActions = {
    invite: () => submitUserAction('inviteUser', 'Invitation sent'),
    signOut: () => submitUserAction('signOutUser', 'Signed out everywhere'),
    deactivate: () => submitUserAction('saveUser', 'Account deactivated', { active: false }),
    reactivate: () => submitUserAction('saveUser', 'Account reactivated', { active: true }),
  };

  return { sheetName, setSheetName, confirmAction: confirmableActions[sheetName] };
}
