import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '../../rules/limits';
import { deleteTemporaryImage, readTemporaryImage } from './cameraOutput';

const JPEG_QUALITY = 0.7;
const FAILURE_MESSAGE =
  'The photo wasn’t taken. Check that this device has free space, then retry.';

async function compressImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size is upright, whereas the camera may report the sensor's orientation.
  let image = await context.renderAsync();
  const longEdge = image.width >= image.height ? 'width' : 'height';
  if (image[longEdge] > LIMITS.photoEdgePx) {
    const original = image;
    image = await context.resize({ [longEdge]: LIMITS.photoEdgePx }).renderAsync();
    original.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

/** Takes a picture with `camera` (a CameraView) and resolves to its compressed JPEG bytes. */
export async function capturePhoto(camera) {
  const temporaryUris = [];
  try {
    const picture = await camera.takePictureAsync({ imageType: 'jpg' });
    temporaryUris.push(picture.uri);
    const compressedUri = await compressImage(picture.uri);
    temporaryUris.push(compressedUri);
    return await readTemporaryImage(compressedUri);
  } catch (cause) {
    throw new Error(FAILURE_MESSAGE, { cause });
  } finally {
    for (const uri of temporaryUris) deleteTemporaryImage(uri);
  }
}
