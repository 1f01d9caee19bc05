export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, section: 24, xxl: 32 };

export const CORNER = { well: 12, field: 16, panel: 20, sheet: 24, round: 999 };

export const MIN_HEIGHT = { target: 44, button: 48, largeButton: 54, field: 56, row: 60 };

export const WIDTH = {
  narrowBreakpoint: 280,
  wideBreakpoint: 1000,
  sideBar: 248,
  column: 640,
  widePage: 1440,
  dialog: 520,
};

export const TRANSITION_MS = 220;

// Limits text that does not scroll, which would otherwise leave no room for the content.
export const MAX_FIXED_FONT_SCALE = 1.3;
export const HEADER_TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

export const TEXT_STYLES = {
  hero: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  name: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  support: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  // iOS Safari zooms the page when an input with a font size below 16 is focused.
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
};
