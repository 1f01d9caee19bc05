import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { usePalette } from '../../hooks/common/usePalette';
import { MAX_SCALE, MIN_SCALE, PdfToolbar } from './PdfToolbar';

const FIT_WIDTH_POLICY = 0;
// Too small to see, and lost when a reported scale is rounded.
const SCALE_EPSILON = 0.001;

/** `uri` is a local file. */
export function PdfViewer({ uri, onError }) {
  const { edge } = usePalette();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 0 });
  // A pinch must not change the `scale` prop, because Android reloads the PDF on any prop change.
  const [requestedScale, setRequestedScale] = useState(MIN_SCALE);
  const [visibleScale, setVisibleScale] = useState(MIN_SCALE);

  function requestScale(scale) {
    // After a pinch `scale` may equal the prop, and an unchanged prop does not reach the view.
    setRequestedScale(scale === requestedScale ? scale + SCALE_EPSILON : scale);
    setVisibleScale(scale);
  }

  return (
    <>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        scale={requestedScale}
        maxScale={MAX_SCALE}
        onLoadComplete={(pageCount) => setPosition({ pageNumber: 1, pageCount })}
        onPageChanged={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onScaleChanged={(scale) => setVisibleScale(Number(scale.toFixed(2)))}
        onError={onError}
        style={[styles.viewer, { backgroundColor: edge }]}
      />
      <PdfToolbar {...position} scale={visibleScale} onScaleChange={requestScale} />
    </>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
