import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP, HEADER_TEXT_LIMITS, WIDTH } from '../../constants/tokens';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';
import { useIsWide } from '../../hooks/common/useIsWide';
import { usePalette } from '../../hooks/common/usePalette';
import { IconButton } from './Button';
import { Heading } from './Heading';
import { ToastHost } from './ToastHost';

// UIKit ignores a presentation or dismissal during another's animation.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

/**
 * A bottom sheet on phones and a dialog on wide screens. It is open while it is mounted. With
 * `scrolls={false}` it has a fixed height, for a VirtualList. Nest a second open sheet inside the
 * first, because iOS does not present sibling modals.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  scrolls = true,
  maxWidth = WIDTH.dialog,
  onClose,
  children,
}) {
  const { surface, backdrop } = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // A toast's action or a notification can open another screen while the sheet is mounted.
  const isScreenFocused = useIsScreenFocused();
  const sheetStyle = { maxWidth, backgroundColor: surface, paddingBottom: insets.bottom };

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.overlay,
              { paddingTop: insets.top + GAP.section },
              isWide && styles.centred,
            ]}
          >
            <View
              style={[styles.sheet, sheetStyle, isWide && styles.dialog, !scrolls && styles.tall]}
            >
              <View style={styles.header}>
                <Heading
                  title={title}
                  subtitle={subtitle}
                  textProps={HEADER_TEXT_LIMITS}
                  action={<IconButton label="Close" icon="close" onPress={onClose} />}
                />
              </View>
              {scrolls ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, styles.scrollContent]}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.fill, styles.content]}>{children}</View>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </KeyboardAvoidingView>
        {isScreenFocused && <ToastHost container="sheet" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: GAP.section },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    overflow: 'hidden',
  },
  dialog: { borderRadius: CORNER.sheet },
  tall: { height: 720 },
  header: { paddingLeft: GAP.xl, paddingRight: GAP.sm, paddingVertical: GAP.md },
  content: { gap: GAP.lg, paddingHorizontal: GAP.xl },
  scrollContent: { paddingBottom: GAP.xl },
  footer: { gap: GAP.sm, paddingHorizontal: GAP.xl, paddingTop: GAP.sm, paddingBottom: GAP.xl },
});
