import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { CORNER, HEADER_TEXT_LIMITS, MIN_HEIGHT } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { usePalette } from '../../hooks/common/usePalette';
import { formatDateTime, formatTimeRelativeTo, getLondonTime, MINUTE_MS } from '../../rules/time';
import { floorToMinute } from '../../utils/lookBack';
import { Column, Row, StyledText } from '../common';

const THUMB_SIZE = 16;
// By keyboard key or accessibility action.
const STEP_MINUTES = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: -15,
  PageUp: 15,
  decrement: -5,
  increment: 5,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider over a chart of the number of people on post. `timeline` comes from buildTimeline. */
export function TimelineSlider({ timeline, valueMs, onChange, style }) {
  const { startMs, endMs, presentCounts } = timeline;
  const { tones, fieldEdge } = usePalette();
  const isNarrow = useIsNarrow();
  const [width, setWidth] = useState(1);
  const clampTime = (timeMs) => Math.min(endMs, Math.max(startMs, timeMs));
  const thumbMs = clampTime(valueMs);
  const peakCount = Math.max(1, ...presentCounts);
  const barsPath = presentCounts
    .map((count, index) => `M${index + 0.15} 100v${(-90 * count) / peakCount}h0.7V100z`)
    .join('');
  const axisLabels = [
    getLondonTime(startMs),
    !isNarrow && 'People on post',
    formatTimeRelativeTo(endMs, startMs),
  ].filter(Boolean);

  const seekTo = ({ x }) =>
    onChange(floorToMinute(clampTime(startMs + (x / width) * (endMs - startMs))));
  const gesture = Gesture.Pan().minDistance(0).runOnJS(true).onBegin(seekTo).onUpdate(seekTo);
  const stepBy = (stepName) => onChange(clampTime(thumbMs + STEP_MINUTES[stepName] * MINUTE_MS));

  function handleKeyDown(event) {
    if (!STEP_MINUTES[event.key]) return;
    event.preventDefault();
    stepBy(event.key);
  }

  const thumbStyle = {
    left: `${(100 * (thumbMs - startMs)) / (endMs - startMs)}%`,
    backgroundColor: tones.primary.fill,
  };
  return (
    <Column gap="sm" style={[styles.container, style]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Timeline"
          aria-valuemin={0}
          aria-valuemax={Math.round((endMs - startMs) / MINUTE_MS)}
          aria-valuenow={Math.round((thumbMs - startMs) / MINUTE_MS)}
          aria-valuetext={formatDateTime(valueMs)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          tabIndex={0}
          collapsable={false}
          onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName)}
          onKeyDown={handleKeyDown}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.track, { borderColor: fieldEdge }]}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${presentCounts.length} 100`}
            preserveAspectRatio="none"
          >
            <Path d={barsPath} fill={tones.brand.ink} fillOpacity={0.25} />
          </Svg>
          <View style={[styles.needle, thumbStyle]} />
          <View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <Row justify="space-between">
        {axisLabels.map((label) => (
          <StyledText key={label} variant="label" color="faint" isNumeric {...HEADER_TEXT_LIMITS}>
            {label}
          </StyledText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: MIN_HEIGHT.button, borderBottomWidth: 2, cursor: 'pointer' },
  needle: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
  thumb: {
    position: 'absolute',
    bottom: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: CORNER.round,
  },
});
