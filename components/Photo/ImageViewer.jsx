import { useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { PALETTES } from '../../constants/palettes';
import { DarkModalHeader } from './DarkModal';

/** A full-screen, zoomable image. It is open while it is mounted. */
export function ImageViewer({ uri, label, onClose }) {
  const images = useMemo(() => [{ uri }], [uri]);
  const renderHeader = () => <DarkModalHeader title={label} onClose={onClose} />;
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={0}
      backgroundColor={PALETTES.dark.page}
      HeaderComponent={renderHeader}
      onRequestClose={onClose}
    />
  );
}
