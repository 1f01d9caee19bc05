import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, MAX_FIXED_FONT_SCALE, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

export function SyncBanner() {
  const navigation = useNavigation();
  const isPressable = useRoute().name !== 'UnsentItems';
  const { tones } = usePalette();
  const status = useSyncStatus();
  if (!status) return null;

  const { fill, edge } = tones[status.tone];
  const Container = isPressable ? Tappable : View;
  return (
    <Container
      aria-live="polite"
      onPress={isPressable ? () => navigation.navigate('UnsentItems') : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={status.icon} size={18} color={status.tone} />
      <StyledText variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} color={status.tone}>
        {status.label}
      </StyledText>
      {isPressable && <Icon name="chevron-forward" size={14} color={status.tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    maxWidth: '94%',
    minHeight: MIN_HEIGHT.target,
    marginVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
});
