import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND } from '../../constants/palettes';
import { usePalette } from '../../hooks/common/usePalette';

const GRID_PATH = Array.from(
  { length: 11 },
  (unused, index) => `M${index} 0V10M0 ${index}H10`,
).join('');

/** The plan at `uri`, or a grid if the floor has no plan or it has not been downloaded. */
export function PlanImage({ uri, style }) {
  const { surface, fieldEdge } = usePalette();
  // A transparent plan with dark lines would be invisible on the dark surface.
  const backgroundColor = uri ? BRAND.white : surface;
  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          contentFit="fill"
          allowDownscaling={false}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 10 10" preserveAspectRatio="none">
          <Path d={GRID_PATH} stroke={fieldEdge} vectorEffect="non-scaling-stroke" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', pointerEvents: 'none' } });
