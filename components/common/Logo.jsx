import { Image } from 'expo-image';
import { memo } from 'react';

export const Logo = memo(function Logo({ size = 56 }) {
  return (
    <Image
      accessibilityLabel="Tabard"
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
});
