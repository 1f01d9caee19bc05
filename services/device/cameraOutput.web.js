import { LIMITS } from '../../rules/limits';

/** In a browser, onCameraReady fires before the video in `viewfinder` has its first frame. */
export async function waitForCameraFrames(viewfinder) {
  const { target: video } = await new Promise((resolve) => {
    viewfinder.addEventListener('canplaythrough', resolve, { capture: true, once: true });
  });
  // Browsers default to 640 x 480, at which a certificate cannot be read.
  const [track] = video.srcObject.getVideoTracks();
  await track.applyConstraints({ width: LIMITS.photoEdgePx, height: LIMITS.photoEdgePx * 0.75 });
}

export const readTemporaryImage = async (uri) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const deleteTemporaryImage = (uri) => URL.revokeObjectURL(uri);
