export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = {
  small: 8,
  field: 12,
  card: 20,
  bubble: 22,
  sheet: 28,
  pill: 999,
} as const;

export const durations = {
  pressMs: 90,
  fadeMs: 150,
  indicatorMs: 260,
  sheetMs: 300,
  pulseMs: 900,
  toastMs: 4000,
} as const;

export const SCREEN_HEADER_HEIGHT = 62;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
