import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * False until the frame after the component mounts has been drawn. It does not wait while the app is
 * in the background or its tab is hidden, because requestAnimationFrame is paused then.
 */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(AppState.currentState === 'background');
  useEffect(() => {
    let timer;
    const frameId = requestAnimationFrame(() => {
      // A transition lets a tap interrupt the render that follows.
      timer = setTimeout(() => startTransition(() => setHasPainted(true)));
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setHasPainted(true);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
  return hasPainted;
}
