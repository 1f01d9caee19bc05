import { useEffect, useState } from 'react';
import { hideToast, restoreToast } from '../../utils/toast';

// The state setter of each mounted host, from the root to the topmost modal.
let hostSetters = [];

function updateHosts(setters) {
  hostSetters = setters;
  for (const setIsTop of setters) setIsTop(setIsTop === setters.at(-1));
  if (setters.length === 0) hideToast();
}

/** True for the one ToastHost that no modal covers. The active toast moves to that host. */
export function useIsTopToastHost(isInModal) {
  const [isTop, setIsTop] = useState(false);

  useEffect(() => {
    updateHosts(isInModal ? [...hostSetters, setIsTop] : [setIsTop, ...hostSetters]);
    return () => updateHosts(hostSetters.filter((setter) => setter !== setIsTop));
  }, [isInModal]);

  useEffect(() => {
    if (isTop) restoreToast();
  }, [isTop]);

  return isTop;
}
