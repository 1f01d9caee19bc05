import { Image } from 'expo-image';

export function Logo({ size = 56 }) {
  return (
    <Image
      accessibilityLabel="Tabard"
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
