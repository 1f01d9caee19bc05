import { useCameraPermissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { CORNER, GAP } from '../../constants/tokens';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { Notice } from '../common';
import { TorchButton } from '../Photo/TorchButton';
import { QrCamera } from './QrCamera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Calls `onScan(text)` for every camera frame that contains a QR code.
 * `children` go below the viewfinder, unless the camera is unavailable.
 */
export function QrScanner({ height = 320, deniedMessage, onScan, children }) {
  const [permission] = useCameraPermissions({ request: true });
  const isFocused = useIsScreenFocused();
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // On the web, expo-camera keeps calling the first onBarcodeScanned that it was given.
  const handleBarcode = useStableCallback(({ data }) => onScan(data));

  if (permission?.status === 'denied' || hasMountError) {
    return <Notice tone="caution" title="Tabard can’t use the camera" message={deniedMessage} />;
  }
  return (
    <>
      <View style={[styles.viewfinder, { height }]}>
        {permission?.granted && isFocused && (
          <Suspense>
            <QrCamera
              style={StyleSheet.absoluteFill}
              enableTorch={isTorchOn}
              barcodeScannerSettings={SCANNER_SETTINGS}
              onBarcodeScanned={handleBarcode}
              onMountError={() => setHasMountError(true)}
            />
          </Suspense>
        )}
        <View style={styles.target} />
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} style={styles.torchButton} />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.panel,
    backgroundColor: BRAND.navy,
    overflow: 'hidden',
  },
  target: {
    height: '66%',
    aspectRatio: 1,
    borderRadius: CORNER.panel,
    borderWidth: 3,
    borderColor: BRAND.hiVis,
  },
  torchButton: { position: 'absolute', right: GAP.md, bottom: GAP.md },
});
