import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { usePalette } from '../../hooks/common/usePalette';
import { MAX_SCALE, MIN_SCALE, PdfToolbar } from './PdfToolbar';

const FIT_WIDTH_POLICY = 0;

/** `uri` is a local file. */
export function PdfViewer({ uri, onError }) {
  const { edge } = usePalette();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 0 });
  const [scale, setScale] = useState(MIN_SCALE);
  return (
    <>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        scale={scale}
        maxScale={MAX_SCALE}
        onLoadComplete={(pageCount) => setPosition({ pageNumber: 1, pageCount })}
        onPageChanged={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
        style={[styles.viewer, { backgroundColor: edge }]}
      />
      <PdfToolbar {...position} scale={scale} onScaleChange={setScale} />
    </>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
