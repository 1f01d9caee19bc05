import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useAlertSummary } from '../../hooks/steward/useAlertList';
import { usePalette } from '../../hooks/common/usePalette';
import { IconButton, StyledText } from '../common';

export function AlertBell() {
  const navigation = useNavigation();
  const { surface, tones } = usePalette();
  const { count } = useAlertSummary();
  return (
    <View>
      <IconButton
        label={count > 0 ? `Alerts, ${count} unread` : 'Alerts'}
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        tone="brand"
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[styles.count, { backgroundColor: tones.danger.ink, borderColor: surface }]}
        >
          <StyledText variant="label" color={surface} maxFontSizeMultiplier={1.2} isCentred>
            {count}
          </StyledText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -GAP.xs,
    right: -GAP.xs,
    minWidth: 20,
    paddingHorizontal: GAP.xs,
    borderRadius: CORNER.round,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
