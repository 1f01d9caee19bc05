import { createContext, useContext, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES } from '../../constants/palettes';
import { usePreferences } from './usePreferences';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** Resolves the appearance preference to a palette, and applies it to system-drawn controls. */
export function usePreferredPalette() {
  const [{ appearance }] = usePreferences();
  const systemScheme = useColorScheme();

  useEffect(() => {
    const isSystem = appearance === 'system';
    if (Platform.OS === 'web')
      document.documentElement.style.colorScheme = isSystem ? '' : appearance;
    else Appearance.setColorScheme(isSystem ? 'unspecified' : appearance);
  }, [appearance]);

  return PALETTES[appearance === 'system' ? systemScheme : appearance] ?? PALETTES.light;
}
