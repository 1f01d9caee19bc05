import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, GAP, MIN_HEIGHT, TRANSITION_MS } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { TONE_ICONS } from '../../utils/tones';
import { Button, Icon, Row, StyledText } from '../common';

function ToastMessage({ message, tone, action }) {
  const { fill, edge } = usePalette().tones[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      style={[styles.toast, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <StyledText variant="bodyStrong" color={tone}>
        {message}
      </StyledText>
      {action && <Button label={action.label} size="small" onPress={handleAction} />}
    </Row>
  );
}

const TOAST_CONFIG = {
  message: ({ text1, props, isVisible }) =>
    isVisible ? <ToastMessage message={text1} {...props} /> : null,
  // The library renders its default type before the first toast is shown.
  success: () => null,
};

// The default spring runs on the JS thread for about a second, except on iOS.
const ANIMATION_CONFIG = { type: 'timing', duration: TRANSITION_MS };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={ANIMATION_CONFIG}
      topOffset={insets.top + GAP.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    // Leaves the Back button uncovered.
    marginLeft: MIN_HEIGHT.target + GAP.xs,
    marginRight: GAP.lg,
    minHeight: MIN_HEIGHT.largeButton,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
});
