import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GAP } from '../../constants/tokens';
import { MAX_PLAN_SCALE, usePlanZoom } from '../../hooks/common/usePlanZoom';
import { IconButton, Row } from '../common';
import { DarkModal } from './DarkModal';

const ZOOM_STEP = 2;

function ZoomableImage({ uri, label }) {
  const viewRef = useRef(null);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const { zoom, settledZoom, zoomBy, gesture } = usePlanZoom(viewRef, viewSize);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <View
        ref={viewRef}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <GestureDetector gesture={gesture}>
          <View style={styles.fill}>
            <Animated.View style={[styles.zoomLayer, zoomStyle]}>
              <Image
                accessibilityLabel={label}
                source={{ uri }}
                contentFit="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <Row justify="center" style={styles.toolbar}>
        <IconButton
          label="Zoom out"
          icon="remove"
          tone="neutral"
          disabled={settledZoom.scale <= 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          icon="add"
          tone="neutral"
          disabled={settledZoom.scale >= MAX_PLAN_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
    </>
  );
}

/** A full-screen, zoomable image. It is open while it is mounted. */
export function ImageViewer({ uri, label, onClose }) {
  return (
    <DarkModal title={label} onClose={onClose}>
      <ZoomableImage uri={uri} label={label} />
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  zoomLayer: { flex: 1, transformOrigin: 'left top', pointerEvents: 'none' },
  toolbar: { padding: GAP.md },
});
