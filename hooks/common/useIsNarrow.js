import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../../constants/tokens';

/** True when the text is so large for the window that two labels do not fit side by side. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDTH.narrowBreakpoint;
}
