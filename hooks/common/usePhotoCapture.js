import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { waitForCameraFrames } from '../../services/device/cameraOutput';
import { capturePhoto } from '../../services/device/photoCapture';
import { useAsyncTask } from './useAsyncTask';
import { useSession } from '../data/useSession';

/** Drives the CameraView in `cameraRef`. `onCaptured(fileId)` runs once the photo is stored. */
export function usePhotoCapture({ cameraRef, viewfinderRef, onCaptured }) {
  const { files } = useSession();
  const [isReady, setIsReady] = useState(false);

  const capture = useAsyncTask(async () => {
    const fileId = randomUUID();
    await files.storeFile(fileId, await capturePhoto(cameraRef.current));
    onCaptured(fileId);
  });

  return {
    isReady,
    isCapturing: capture.isRunning,
    error: capture.error,
    takePhoto: capture.runTask,
    handleCameraReady: () =>
      waitForCameraFrames(viewfinderRef.current).finally(() => setIsReady(true)),
  };
}
