import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, GAP, MIN_HEIGHT, TRANSITION_MS } from '../../constants/tokens';
import { useIsTopToastHost } from '../../hooks/common/useIsTopToastHost';
import { usePalette } from '../../hooks/common/usePalette';
import { hideToast } from '../../utils/toast';
import { TONE_ICONS } from '../../utils/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { StyledText } from './StyledText';

function ToastMessage({ message, tone, action, style }) {
  const { fill, edge } = usePalette().tones[tone];

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      style={[styles.toast, { backgroundColor: fill, borderColor: edge }, style]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <StyledText variant="bodyStrong" color={tone}>
        {message}
      </StyledText>
      {action && <Button label={action.label} size="small" onPress={handleAction} />}
    </Row>
  );
}

const createToastConfig = (style) => ({
  message: ({ text1, props, isVisible }) =>
    isVisible ? <ToastMessage message={text1} style={style} {...props} /> : null,
  // The library renders its default type before the first toast is shown.
  success: () => null,
});

// The default spring runs on the JS thread for about a second, except on iOS.
const ANIMATION_CONFIG = { type: 'timing', duration: TRANSITION_MS };

/** A native Modal covers the root view, so each Sheet has a host of its own. */
export function ToastHost({ isInSheet }) {
  const insets = useSafeAreaInsets();
  if (!useIsTopToastHost(isInSheet)) return null;
  return (
    <Toast
      config={createToastConfig(isInSheet ? styles.besideCloseButton : styles.besideBackButton)}
      animationConfig={ANIMATION_CONFIG}
      topOffset={insets.top + GAP.sm}
    />
  );
}

const styles = StyleSheet.create({
  besideBackButton: { marginLeft: MIN_HEIGHT.target + GAP.xs, marginRight: GAP.lg },
  besideCloseButton: { marginLeft: GAP.md, marginRight: MIN_HEIGHT.target + GAP.sm },
  toast: {
    minHeight: MIN_HEIGHT.largeButton,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
});
