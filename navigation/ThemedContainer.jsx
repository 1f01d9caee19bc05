import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePalette } from '../hooks/common/usePalette';
import { joinParts } from '../utils/text';

/** A `titleCount` above zero prefixes the document title, where a hidden browser tab shows it. */
export function ThemedContainer({ titleCount, ...props }) {
  const { scheme, page, surface } = usePalette();
  const colors = { ...DefaultTheme.colors, background: page, card: surface };
  const theme = { ...DefaultTheme, dark: scheme === 'dark', colors };
  const prefix = titleCount > 0 ? `(${titleCount}) ` : '';
  const formatter = (options) => `${prefix}${joinParts(options?.title, 'Tabard')}`;
  return <NavigationContainer theme={theme} documentTitle={{ formatter }} {...props} />;
}
