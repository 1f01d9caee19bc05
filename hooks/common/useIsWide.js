import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../../constants/tokens';

export const useIsWide = () => useWindowDimensions().width >= WIDTH.wideBreakpoint;
