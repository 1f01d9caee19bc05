import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTES } from '../../constants/palettes';
import { GAP } from '../../constants/tokens';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';
import { PaletteContext } from '../../hooks/common/usePalette';
import { IconButton, Row, StyledText, ToastHost } from '../common';

/** `children` are extra buttons, shown before Close. */
export function DarkModalHeader({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + GAP.md,
    paddingLeft: insets.left + GAP.lg,
    paddingRight: insets.right + GAP.lg,
    paddingBottom: GAP.md,
  };
  return (
    <PaletteContext value={PALETTES.dark}>
      <Row gap="sm" style={padding}>
        <StyledText variant="section" numberOfLines={1} style={styles.title}>
          {title}
        </StyledText>
        {children}
        <IconButton label="Close" icon="close" tone="neutral" onPress={onClose} />
      </Row>
    </PaletteContext>
  );
}

/** A full-screen modal that is dark in both colour schemes. It is open while it is mounted. */
export function DarkModal({ title, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  // A toast's action or a notification can open another screen while the modal is mounted.
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      visible={isScreenFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.modal, { paddingBottom: insets.bottom }]}>
        <DarkModalHeader title={title} onClose={onClose}>
          {actions}
        </DarkModalHeader>
        <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>
        {isScreenFocused && <ToastHost container="darkModal" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, backgroundColor: PALETTES.dark.page },
  title: { flex: 1 },
});
