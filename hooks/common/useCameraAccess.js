import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';

/** `status` is closed, open or unavailable. `onUnavailable` runs if the camera is denied or missing. */
export function useCameraAccess(onUnavailable) {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState('closed');

  function markUnavailable() {
    setStatus('unavailable');
    onUnavailable?.();
  }

  async function openCamera() {
    const { granted } = await requestPermission();
    if (granted) setStatus('open');
    else markUnavailable();
  }

  return { status, openCamera, closeCamera: () => setStatus('closed'), markUnavailable };
}
