import { CameraView } from 'expo-camera';
import { lazy } from 'react';

/** CameraView, once its QR decoder is set to load from this server instead of a CDN. */
export const QrCamera = lazy(async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/vendor/zxing/${fileName}` } });
  return { default: CameraView };
});
