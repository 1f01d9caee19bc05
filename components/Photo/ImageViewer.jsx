import { createContext, useContext, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { PALETTES } from '../../constants/palettes';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';
import { ToastHost } from '../common';
import { DarkModalHeader } from './DarkModal';

// ImageViewing passes no props to its header, and an inline component would remount on each render.
const HeaderPropsContext = createContext(null);

function ViewerHeader() {
  const headerProps = useContext(HeaderPropsContext);
  return (
    <>
      <DarkModalHeader {...headerProps} />
      <ToastHost container="darkModal" />
    </>
  );
}

/** A full-screen, zoomable image. It is open while it is mounted. */
export function ImageViewer({ uri, label, onClose }) {
  const images = useMemo(() => [{ uri }], [uri]);
  const isScreenFocused = useIsScreenFocused();
  return (
    <HeaderPropsContext value={{ title: label, onClose }}>
      <ImageViewing
        visible={isScreenFocused}
        images={images}
        imageIndex={0}
        backgroundColor={PALETTES.dark.page}
        HeaderComponent={ViewerHeader}
        onRequestClose={onClose}
      />
    </HeaderPropsContext>
  );
}
