import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { PaletteContext, usePreferredPalette } from '../../hooks/common/usePalette';

export function ThemeRoot({ children }) {
  const palette = usePreferredPalette();
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palette.page }}>{children}</View>
    </PaletteContext>
  );
}
