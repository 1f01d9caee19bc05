import { CameraView, useCameraPermissions } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { BRAND } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { Notice } from '../common';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` for every camera frame that contains a QR code. */
export function QrScanner({ deniedMessage, onScan }) {
  const [permission] = useCameraPermissions({ request: true });
  if (permission?.status === 'denied') {
    return <Notice tone="caution" title="Tabard can’t use the camera" message={deniedMessage} />;
  }
  return (
    <View style={styles.viewfinder}>
      {permission?.granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.panel,
    backgroundColor: BRAND.navy,
    overflow: 'hidden',
  },
  target: {
    width: 220,
    height: 220,
    borderRadius: CORNER.panel,
    borderWidth: 3,
    borderColor: BRAND.hiVis,
  },
});
