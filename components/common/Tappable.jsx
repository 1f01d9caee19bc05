import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with press feedback. `onPress` is called with no arguments. */
export function Tappable({ role = 'button', style, onPress, ...props }) {
  // react-native-web activates only role="button" with the space bar.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
