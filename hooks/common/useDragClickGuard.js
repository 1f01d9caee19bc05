import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Discards a click inside `viewRef` if the pointer moved over `maxDistance` pixels while it was
 * down. On phones a pan cancels the press, but a browser clicks whatever followed the mouse.
 */
export function useDragClickGuard(viewRef, maxDistance) {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    let downEvent = null;

    function handleClick(event) {
      // `detail` is 0 for a click from the keyboard.
      if (!downEvent || event.detail === 0) return;
      const distance = Math.hypot(event.x - downEvent.x, event.y - downEvent.y);
      if (distance > maxDistance) event.stopPropagation();
      downEvent = null;
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    viewRef.current.addEventListener('pointerdown', (event) => (downEvent = event), options);
    viewRef.current.addEventListener('click', handleClick, options);
    return () => controller.abort();
  }, [viewRef, maxDistance]);
}
