import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { CORNER, GAP } from '../../constants/tokens';
import { usePhotoCapture } from '../../hooks/common/usePhotoCapture';
import { Column, Notice, Tappable } from '../common';
import { DarkModal } from './DarkModal';
import { TorchButton } from './TorchButton';

// Its state is inside the modal, so that the shutter waits again when a hidden camera restarts.
function Camera({ facing, isTorchOn, onCaptured, onUnavailable }) {
  const cameraRef = useRef(null);
  const viewfinderRef = useRef(null);
  const { isReady, isCapturing, error, takePhoto, handleCameraReady } = usePhotoCapture({
    cameraRef,
    viewfinderRef,
    onCaptured,
  });

  return (
    <>
      <StatusBar style="light" />
      <View ref={viewfinderRef} style={styles.fill}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          enableTorch={isTorchOn}
          onCameraReady={handleCameraReady}
          onMountError={onUnavailable}
          style={styles.fill}
        />
      </View>
      <Column style={styles.controls}>
        <Notice tone="danger" message={error?.message} />
        <Tappable
          aria-label="Shutter"
          aria-busy={isCapturing}
          disabled={!isReady}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {(!isReady || isCapturing) && <ActivityIndicator aria-hidden color={BRAND.navy} />}
          </View>
        </Tappable>
      </Column>
    </>
  );
}

export function CameraModal({ title, facing, onClose, ...cameraProps }) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torchButton = facing === 'back' && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />;
  return (
    <DarkModal title={title} actions={torchButton} onClose={onClose}>
      <Camera facing={facing} isTorchOn={isTorchOn} {...cameraProps} />
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { padding: GAP.xl },
  shutterRing: {
    alignSelf: 'center',
    padding: GAP.xs,
    borderRadius: CORNER.round,
    borderWidth: 3,
    borderColor: BRAND.white,
  },
  shutter: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: BRAND.white,
  },
});
