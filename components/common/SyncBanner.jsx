import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

export function SyncBanner() {
  const navigation = useNavigation();
  const { tones } = usePalette();
  const status = useSyncStatus();
  if (!status) return null;

  const { fill, edge } = tones[status.tone];
  return (
    <Tappable
      aria-live="polite"
      onPress={() => navigation.navigate('UnsentItems')}
      style={[styles.banner, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={status.icon} size={18} color={status.tone} />
      <StyledText variant="label" maxFontSizeMultiplier={1.3} color={status.tone}>
        {status.label}
      </StyledText>
      <Icon name="chevron-forward" size={14} color={status.tone} />
    </Tappable>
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
