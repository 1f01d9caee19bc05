import { useEffect, useState } from 'react';
import { hideToast, restoreToast } from '../../utils/toast';

// The state setter of each mounted host, from the root to the topmost sheet.
let hostSetters = [];

function updateHosts(setters) {
  hostSetters = setters;
  for (const setIsTop of setters) setIsTop(setIsTop === setters.at(-1));
  if (setters.length === 0) hideToast();
}

/** True for the one ToastHost that no sheet covers. The active toast moves to that host. */
export function useIsTopToastHost(isInSheet) {
  const [isTop, setIsTop] = useState(false);

  useEffect(() => {
    updateHosts(isInSheet ? [...hostSetters, setIsTop] : [setIsTop, ...hostSetters]);
    return () => updateHosts(hostSetters.filter((setter) => setter !== setIsTop));
  }, [isInSheet]);

  useEffect(() => {
    if (isTop) restoreToast();
  }, [isTop]);

  return isTop;
}
