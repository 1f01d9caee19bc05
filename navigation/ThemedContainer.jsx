import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePalette } from '../hooks/common/usePalette';

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Tabard` : 'Tabard'),
};

export function ThemedContainer(props) {
  const { scheme, page, surface } = usePalette();
  const colors = { ...DefaultTheme.colors, background: page, card: surface };
  const theme = { ...DefaultTheme, dark: scheme === 'dark', colors };
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
