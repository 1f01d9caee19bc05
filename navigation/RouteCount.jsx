import { View } from 'react-native';
import { Chip } from '../components/common';

/** The `count` of a route's summary, if it is above zero. */
export function RouteCount({ route, style }) {
  const { useSummary } = route;
  const { count, tone = 'danger' } = useSummary({}) ?? {};
  if (!count) return null;
  return (
    <View style={style}>
      <Chip label={count > 99 ? '99+' : String(count)} tone={tone} maxFontSizeMultiplier={1.2} />
    </View>
  );
}
