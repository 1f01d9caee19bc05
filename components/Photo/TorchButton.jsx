import { IconButton } from '../common';

export function TorchButton({ isOn, onChange, style }) {
  return (
    <IconButton
      label={isOn ? 'Turn the torch off' : 'Turn the torch on'}
      icon="flashlight"
      tone={isOn ? 'hiVis' : 'neutral'}
      onPress={() => onChange(!isOn)}
      style={style}
    />
  );
}
