import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { BRAND, PALETTES } from '../../constants/palettes';
import { CORNER, GAP, MIN_HEIGHT, TRANSITION_MS } from '../../constants/tokens';
import { toViewPoint } from '../../rules/plans';
import { PIN_TITLE_HEIGHT, PIN_TITLE_WIDTH } from '../../utils/pinTitles';
import { Icon, StyledText, Tappable } from '../common';

const PIN_WIDTH = 56;
const PIN_HEIGHT = MIN_HEIGHT.target;
// The caution ink is a brown that is hard to tell from red at pin size.
const AMBER_COLOURS = { fill: '#FFB020', ink: PALETTES.light.text.strong };

/** Plans are usually light images, so pins use the light palette in both colour schemes. */
export const getPinColours = (tone) =>
  tone === 'caution' ? AMBER_COLOURS : { fill: PALETTES.light.tones[tone].ink, ink: BRAND.white };

function PinContent({ pin: { text, icon }, colour }) {
  if (!text) return <Icon name={icon ?? 'ellipse'} size={icon ? 15 : 10} color={colour} />;
  return (
    <>
      {icon && <Icon name={icon} size={12} color={colour} />}
      <StyledText variant="label" color={colour} numberOfLines={1} allowFontScaling={false}>
        {text}
      </StyledText>
    </>
  );
}

const PinTitle = ({ title, offset, maxWidth }) => (
  <View aria-hidden style={[styles.titleFrame, { marginTop: offset }]}>
    <StyledText
      variant="label"
      color={BRAND.navy}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.title, { maxWidth: Math.min(maxWidth, PIN_TITLE_WIDTH) }]}
    >
      {title}
    </StyledText>
  </View>
);

/** The tip of the pin is at (`pin.x`, `pin.y`). Its size does not change with `zoom`. */
export function PlanPin({ pin, planRect, zoom, isFocusable, titleLayout }) {
  const { x, y, label, tone = 'brand', isHighlighted, isInverted, isCluster, onPress } = pin;
  const { fill, ink } = getPinColours(tone);

  const point = useSharedValue({ x, y });
  useEffect(() => {
    const hasMoved = point.get().x !== x || point.get().y !== y;
    if (hasMoved) point.set(withTiming({ x, y }, { duration: TRANSITION_MS }));
  }, [point, x, y]);

  const positionStyle = useAnimatedStyle(() => {
    const tip = toViewPoint(point.get(), planRect, zoom.get());
    const translateY = isInverted ? tip.y : tip.y - PIN_HEIGHT;
    return { transform: [{ translateX: tip.x - PIN_WIDTH / 2 }, { translateY }] };
  });

  const Container = onPress ? Tappable : View;
  const roleProps = onPress
    ? { role: 'button', tabIndex: isFocusable ? 0 : -1, onPress }
    : { role: 'img' };
  return (
    <Animated.View
      style={[
        styles.anchor,
        isHighlighted && styles.raised,
        !onPress && styles.inert,
        positionStyle,
      ]}
    >
      <Container
        accessible
        aria-label={label}
        style={[styles.pin, isInverted && styles.invertedPin]}
        {...roleProps}
      >
        <View
          style={[
            styles.head,
            { backgroundColor: fill },
            isCluster && styles.clusterHead,
            isHighlighted && styles.highlightedHead,
          ]}
        >
          <PinContent pin={pin} colour={ink} />
        </View>
        <View style={[styles.tip, { borderTopColor: fill }, isInverted && styles.invertedTip]} />
      </Container>
      {titleLayout?.maxWidth >= PIN_WIDTH && <PinTitle title={pin.title} {...titleLayout} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    // Lets a browser move the pin without repainting it.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
  raised: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  invertedPin: { flexDirection: 'column-reverse' },
  head: {
    flexDirection: 'row',
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: GAP.xs,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: BRAND.white,
  },
  titleFrame: {
    position: 'absolute',
    top: (PIN_HEIGHT - PIN_TITLE_HEIGHT) / 2,
    left: (PIN_WIDTH - PIN_TITLE_WIDTH) / 2,
    width: PIN_TITLE_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  title: { paddingHorizontal: GAP.xs, borderRadius: GAP.xs, backgroundColor: `${BRAND.white}E6` },
  clusterHead: { borderRadius: GAP.sm },
  highlightedHead: {
    minWidth: 34,
    height: 34,
    borderWidth: 3,
    borderColor: BRAND.hiVis,
    boxShadow: `0 0 0 2px ${BRAND.navy}`,
  },
  tip: {
    marginTop: -2,
    borderTopWidth: 9,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  invertedTip: { marginTop: 0, marginBottom: -2, transform: [{ rotate: '180deg' }] },
});
