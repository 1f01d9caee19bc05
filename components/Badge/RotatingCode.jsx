import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BRAND } from '../../constants/palettes';
import { CORNER, GAP } from '../../constants/tokens';
import { useBadgeCode } from '../../hooks/steward/useBadgeCode';
import { Column, Meter, StyledText } from '../common';

const MAX_EDGE_LENGTH = 220;
const MIN_EDGE_LENGTH = 190;
// Everything above and below the code, when it is offline and checked in.
const SURROUNDING_HEIGHT = 450;
const MemoisedQrCode = memo(QRCode);

export function RotatingCode() {
  const { code, remainingSeconds, remainingFraction } = useBadgeCode();
  const availableHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const edgeLength = Math.min(Math.max(availableHeight, MIN_EDGE_LENGTH), MAX_EDGE_LENGTH);
  return (
    <Column gap="sm" style={styles.container}>
      <View accessible role="img" aria-label="Badge QR code" style={styles.background}>
        <MemoisedQrCode value={code} size={edgeLength} ecl="L" />
      </View>
      <Meter label="Time until the code changes" fraction={remainingFraction} />
      <StyledText variant="support" color="second" isCentred isNumeric>
        New code in {remainingSeconds} s
      </StyledText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  background: { padding: GAP.lg, borderRadius: CORNER.field, backgroundColor: BRAND.white },
});
