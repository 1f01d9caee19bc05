import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  CORNER,
  GAP,
  MAX_FIXED_FONT_SCALE,
  MIN_HEIGHT,
  TRANSITION_MS,
  WIDTH,
} from '../../constants/tokens';
import { useIsTopToastHost } from '../../hooks/common/useIsTopToastHost';
import { useIsWide } from '../../hooks/common/useIsWide';
import { usePalette } from '../../hooks/common/usePalette';
import { hideToast } from '../../utils/toast';
import { TONE_ICONS } from '../../utils/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { StyledText } from './StyledText';

function ToastMessage({ message, tone, action }) {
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
      style={[
        styles.toast,
        { backgroundColor: fill, borderColor: edge },
        action && styles.fullWidth,
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <StyledText
        variant="bodyStrong"
        color={tone}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </StyledText>
      {action && <Button label={action.label} size="small" onPress={handleAction} />}
    </Row>
  );
}

const createToastConfig = (style) => ({
  message: ({ text1, props, isVisible }) =>
    isVisible ? (
      <View style={[styles.frame, style]}>
        <ToastMessage message={text1} {...props} />
      </View>
    ) : null,
  // The library renders its default type before the first toast is shown.
  success: () => null,
});

// The default spring runs on the JS thread for about a second, except on iOS.
const ANIMATION_CONFIG = { type: 'timing', duration: TRANSITION_MS };

const DARK_MODAL_HEADER_HEIGHT = MIN_HEIGHT.target + 2 * GAP.md;

/**
 * A Modal covers the root view, so each has a host of its own. `container` is "root", "sheet" or
 * "darkModal", and positions the toast clear of that container's buttons.
 */
export function ToastHost({ container = 'root' }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTop = useIsTopToastHost(container !== 'root');
  if (!isTop) return null;

  const frameStyle = {
    root: [styles.besideBackButton, isWide && styles.besideSideBar],
    sheet: styles.besideCloseButton,
    darkModal: styles.belowHeader,
  }[container];
  const headerHeight = container === 'darkModal' ? DARK_MODAL_HEADER_HEIGHT : 0;
  return (
    <Toast
      config={createToastConfig(frameStyle)}
      animationConfig={ANIMATION_CONFIG}
      topOffset={insets.top + headerHeight + GAP.sm}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', width: '100%', maxWidth: WIDTH.column, pointerEvents: 'box-none' },
  besideBackButton: { paddingLeft: MIN_HEIGHT.target + GAP.xs, paddingRight: GAP.sm },
  besideCloseButton: { paddingLeft: GAP.sm, paddingRight: MIN_HEIGHT.target + GAP.sm },
  belowHeader: { paddingHorizontal: GAP.sm },
  besideSideBar: { marginLeft: WIDTH.sideBar },
  // Keeps the action in one position, whatever the length of the message.
  fullWidth: { width: '100%' },
  message: { flexGrow: 1, minWidth: 0 },
  toast: {
    maxWidth: '100%',
    minHeight: MIN_HEIGHT.largeButton,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
});
