import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BRAND } from '../../constants/palettes';
import { CORNER, GAP } from '../../constants/tokens';
import { StyledText } from '../common';
import { AddressBox } from './AddressBox';

export function ServerQrCode({ serverUrl }) {
  return (
    <>
      <View accessible role="img" aria-label="QR code of the server address" style={styles.code}>
        <QRCode value={serverUrl} size={200} />
      </View>
      <StyledText color="second" isCentred>
        Staff scan this with their camera, or in the Tabard app, then sign in with their e-mail.
      </StyledText>
      <AddressBox url={serverUrl} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: GAP.lg,
    borderRadius: CORNER.field,
    backgroundColor: BRAND.white,
  },
});
