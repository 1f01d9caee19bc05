import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { BRAND, PALETTES } from '../../constants/palettes';
import { CORNER, GAP, MIN_HEIGHT, TRANSITION_MS } from '../../constants/tokens';
import { Icon, StyledText, Tappable } from '../common';

const PIN_WIDTH = 56;
const PIN_HEIGHT = MIN_HEIGHT.target;

/** The tip of the pin is at (`pin.x`, `pin.y`). Its size does not change with `zoom`. */
export function PlanPin({ pin, planRect, zoom }) {
  const { label, text, icon = 'ellipse', tone = 'brand', isHighlighted, onPress } = pin;
  // Plans are usually light images, so pins use the light palette in both colour schemes.
  const colour = PALETTES.light.tones[tone].ink;

  const point = useSharedValue({ x: pin.x, y: pin.y });
  useEffect(() => {
    point.set(withTiming({ x: pin.x, y: pin.y }, { duration: TRANSITION_MS }));
  }, [point, pin.x, pin.y]);

  const positionStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    const tipX = (planRect.left + point.get().x * planRect.width) * scale + x;
    const tipY = (planRect.top + point.get().y * planRect.height) * scale + y;
    return { transform: [{ translateX: tipX - PIN_WIDTH / 2 }, { translateY: tipY - PIN_HEIGHT }] };
  });

  const Container = onPress ? Tappable : View;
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
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={onPress}
        style={styles.pin}
      >
        <View
          style={[
            styles.head,
            { backgroundColor: colour },
            isHighlighted && styles.highlightedHead,
          ]}
        >
          {text ? (
            <StyledText
              variant="label"
              color={BRAND.white}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {text}
            </StyledText>
          ) : (
            <Icon name={icon} size={icon === 'ellipse' ? 10 : 15} color={BRAND.white} />
          )}
        </View>
        <View style={[styles.tip, { borderTopColor: colour }]} />
      </Container>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
  raised: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  head: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.xs,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: BRAND.white,
  },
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
});
