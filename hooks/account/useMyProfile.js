import { useState } from 'react';
import { usePreferences } from '../common/usePreferences';
import { useCurrentUser } from '../data/useCurrentUser';
import { useSession } from '../data/useSession';
import { useUnsentItems } from './useUnsentItems';

export function useMyProfile() {
  const { signOut } = useSession();
  const [{ appearance }, updatePreferences] = usePreferences();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const [isTakingPortrait, setIsTakingPortrait] = useState(false);
  return {
    user: useCurrentUser(),
    unsentCount: useUnsentItems().waitingItems.length,
    appearance,
    setAppearance: (value) => updatePreferences({ appearance: value }),
    isConfirmingSignOut,
    setIsConfirmingSignOut,
    isTakingPortrait,
    setIsTakingPortrait,
    signOut,
  };
}
