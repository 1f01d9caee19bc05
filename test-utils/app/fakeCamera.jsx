import { randomUUID } from 'node:crypto';
import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { File, Paths } from './fakeFileSystem';

// A subset of expo-camera and expo-image-manipulator. An image's bytes are the JSON of its size.

export const parseImageSize = (bytes) => JSON.parse(Buffer.from(bytes).toString());

function writeImage(size) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(Uint8Array.from(Buffer.from(JSON.stringify(size))));
  return { uri: file.uri, ...size };
}

/** Tests change these fields to deny the permission or set the size of the next picture. */
export const cameraState = { isGranted: true, pictureSize: null };

async function getPermission() {
  const granted = cameraState.isGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

/** To scan a code: `fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data })`. */
export function CameraView({ ref, onCameraReady, ...props }) {
  const handleMount = useEffectEvent(() => onCameraReady?.());
  useEffect(() => {
    handleMount();
  }, []);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => writeImage(cameraState.pictureSize),
  }));
  return <View testID="camera" {...props} />;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize = {};
    return {
      resize(size) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const { width, height } = parseImageSize(await new File(uri).bytes());
        const scale = targetSize.width / width || targetSize.height / height || 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return { ...size, saveAsync: async () => writeImage(size), release() {} };
      },
      release() {},
    };
  },
};
