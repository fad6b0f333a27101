export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
  card: 14,
  grid: 14,
} as const;

export const radius = {
  small: 8,
  button: 12,
  card: 14,
  dialog: 24,
  sheet: 32,
  round: 999,
} as const;

export const size = {
  touch: 44,
  headerButton: 48,
  sidebar: 300,
  dialog: 440,
  /** Prose and forms grow no wider. */
  prose: 720,
} as const;

/** Values for `boxShadow`. */
export const shadow = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 2px 12px rgba(0, 0, 0, 0.08)',
  overlay: '0 12px 40px rgba(0, 0, 0, 0.22)',
} as const;
