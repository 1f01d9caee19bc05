import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 1340;

/** Whether the board's table layout fits beside the map or the log. */
export const useFitsTableAndPane = () => useWindowDimensions().width >= MIN_WINDOW_WIDTH;
