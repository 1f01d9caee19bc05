import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useLinkSharing } from '../../hooks/account/useLinkSharing';
import { usePalette } from '../../hooks/common/usePalette';
import { Button, Column, StyledText } from '../common';

/** A selectable `url` with a button that shares or copies it. */
export function AddressBox({ url }) {
  const { page } = usePalette();
  const shareButtonProps = useLinkSharing(url);
  return (
    <Column gap="sm">
      <View style={[styles.address, { backgroundColor: page }]}>
        <StyledText selectable variant="support" isCentred>
          {url}
        </StyledText>
      </View>
      <Button tone="brand" {...shareButtonProps} />
    </Column>
  );
}

const styles = StyleSheet.create({ address: { padding: GAP.md, borderRadius: CORNER.well } });
