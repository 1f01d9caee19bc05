import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Svg } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette';
import { formatNumber } from '../../rules/schemas/fields';
import { getLondonTime, toMillis } from '../../rules/time';
import { OCCUPANCY_TONES } from '../../utils/headcounts';
import { Row, StyledText } from '../common';

const HEIGHT = 72;
const PADDING = 6;

/** Time runs along x. The y axis runs from 0 to the larger of the capacity and the peak count. */
function computeChartLayout({ headcounts, capacity }, width) {
  const endMs = toMillis(headcounts.at(-1).at);
  const durationMs = Math.max(1, endMs - toMillis(headcounts[0].at));
  const maxCount = Math.max(1, capacity, ...headcounts.map(({ count }) => count));
  const getX = (at) =>
    width - PADDING - ((endMs - toMillis(at)) / durationMs) * (width - 2 * PADDING);
  const getY = (count) => HEIGHT - PADDING - (count / maxCount) * (HEIGHT - 2 * PADDING);
  return {
    points: headcounts.map(({ at, count }) => [getX(at), getY(count)]),
    capacityY: getY(capacity),
    zeroY: getY(0),
  };
}

const describeHeadcount = ({ count, at }) => `${formatNumber(count)} at ${getLondonTime(at)}`;

/** The zone's counts over time, with its capacity as a dashed line. */
export function HeadcountChart({ zone }) {
  const { edge, text, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const { points, capacityY, zeroY } = computeChartLayout(zone, width);
  const [latestX, latestY] = points.at(-1);
  const { ink } = tones[OCCUPANCY_TONES[zone.occupancy.level]];
  const [first] = zone.headcounts;

  return (
    <View
      accessible
      role="img"
      aria-label={`Counts from ${describeHeadcount(first)} to ${describeHeadcount(zone.latest)}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Line x2={width} y1={zeroY} y2={zeroY} stroke={edge} />
        <Line x2={width} y1={capacityY} y2={capacityY} stroke={text.faint} strokeDasharray="4 4" />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={latestX} cy={latestY} r={4} fill={ink} />
      </Svg>
      <Row>
        <StyledText variant="label" color="faint" isNumeric style={styles.startTime}>
          {first !== zone.latest && getLondonTime(first.at)}
        </StyledText>
        <StyledText variant="label" color="faint" isNumeric>
          {getLondonTime(zone.latest.at)}
        </StyledText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ startTime: { flex: 1 } });
