import { useEffect } from 'react';
import { showToast } from '../../utils/toast';
import { usePlatformServices } from '../common/usePlatformServices';

/** Offers a reload when a new web release is cached. Otherwise it loads on the next launch. */
export function useReleaseNotice() {
  const { releases } = usePlatformServices();
  useEffect(() => {
    releases?.watchForRelease(() =>
      showToast('A new version of Tabard is ready.', {
        tone: 'info',
        action: { label: 'Reload', onPress: releases.applyRelease },
      }),
    );
  }, [releases]);
}
