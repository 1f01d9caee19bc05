import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, GAP, MAX_FIXED_FONT_SCALE, MIN_HEIGHT } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { usePalette } from '../../hooks/common/usePalette';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Tappable } from './Tappable';

/** `size` is small, medium or large. `isPlain` removes the fill. */
export function Button({
  label,
  icon,
  tone = 'primary',
  size = 'medium',
  isPlain,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { fill, ink } = usePalette().tones[disabled ? 'neutral' : tone];
  const isNarrow = useIsNarrow();
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      style={[styles.button, styles[size], !isPlain && { backgroundColor: fill }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={ink} />}
      {!isBusy && !isNarrow && icon && <Icon name={icon} color={ink} />}
      <StyledText
        variant={size === 'large' ? 'section' : 'bodyStrong'}
        color={ink}
        maxFontSizeMultiplier={size === 'small' ? MAX_FIXED_FONT_SCALE : undefined}
        isCentred
      >
        {label}
      </StyledText>
    </Tappable>
  );
}

/** `label` is the accessible name. */
export function IconButton({ label, icon, tone, disabled, style, ...props }) {
  const { tones } = usePalette();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.iconButton,
        { backgroundColor: tones[tone]?.fill },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} color={tone ?? 'strong'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
  },
  small: { minHeight: MIN_HEIGHT.target, borderRadius: CORNER.well, paddingHorizontal: GAP.md },
  medium: { minHeight: MIN_HEIGHT.button, borderRadius: CORNER.well },
  large: { minHeight: MIN_HEIGHT.largeButton, borderRadius: CORNER.field },
  iconButton: {
    width: MIN_HEIGHT.target,
    height: MIN_HEIGHT.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  disabled: { opacity: 0.4 },
});
