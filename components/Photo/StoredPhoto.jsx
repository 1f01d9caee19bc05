import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { useStoredFile } from '../../hooks/data/useStoredFile';
import { Icon, StyledText, Tappable } from '../common';
import { ImageViewer } from './ImageViewer';

function describePlaceholder(error) {
  if (!error) return { icon: 'image-outline', text: 'Loading photo' };
  if (error.code === 'file_pending') return { icon: 'time-outline', text: 'Photo on its way' };
  return { icon: 'cloud-offline-outline', text: 'The photo couldn’t be loaded. Tap to retry.' };
}

/** A thumbnail that opens full screen. `style` overrides its size: full width and 180 high. */
export function StoredPhoto({ fileId, label, contentFit = 'cover', style }) {
  const { page, edge } = usePalette();
  const { uri, error, refetch } = useStoredFile(fileId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const frameStyle = [styles.frame, { backgroundColor: page, borderColor: edge }, style];

  if (!uri) {
    const { icon, text } = describePlaceholder(error);
    return (
      <Tappable onPress={refetch} style={[frameStyle, styles.placeholder]}>
        <Icon name={icon} size={28} />
        <StyledText variant="support" color="second" isCentred>
          {text}
        </StyledText>
      </Tappable>
    );
  }
  return (
    <>
      <Tappable
        aria-label={`Enlarge: ${label}`}
        onPress={() => setIsViewerOpen(true)}
        style={frameStyle}
      >
        <Image
          accessibilityLabel=""
          source={{ uri }}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </Tappable>
      {isViewerOpen && (
        <ImageViewer uri={uri} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: CORNER.field, borderWidth: 1, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: GAP.xs, padding: GAP.sm },
});
