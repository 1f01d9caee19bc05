import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { useStoredFile } from '../../hooks/data/useStoredFile';
import { getFileId } from '../../rules/files';
import { formatInitials } from '../../utils/text';
import { StyledText } from './StyledText';

function PortraitImage({ fileId }) {
  const { uri } = useStoredFile(fileId);
  if (!uri) return null;
  // The disk cache is disabled so that no copy outlives sign-out.
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={fileId}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The user's photo, or their initials until it is available. */
export const Portrait = memo(function Portrait({ name, photoUrl, size = 40, tone = 'brand' }) {
  const { fill } = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.portrait, { width: size, height: size, backgroundColor: fill }]}
    >
      <StyledText
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {formatInitials(name)}
      </StyledText>
      {photoUrl && <PortraitImage fileId={getFileId(photoUrl)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    overflow: 'hidden',
  },
});
