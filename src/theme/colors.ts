const series = [
  '#4f7cff',
  '#22b8a6',
  '#f59e0b',
  '#ef4444',
  '#8b5cf6',
  '#ec4899',
] as const;

export const lightColors = {
  canvas: '#f9fafb',
  sidebar: '#ededef',
  card: '#ffffff',
  inset: '#f3f4f6',
  line: '#e5e7eb',
  text: '#111827',
  secondary: '#374151',
  quiet: '#626977',
  action: '#0f172a',
  onAction: '#ffffff',
  bubble: '#1c1c1c',
  onBubble: '#f0f0f0',
  link: '#215ee6',
  success: '#0a7b0a',
  danger: '#c81e1e',
  dangerGround: '#fef2f2',
  /** Translucent, so that it tints any ground. */
  hover: 'rgba(17, 24, 39, 0.05)',
  skeleton: 'rgba(17, 24, 39, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  series,
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, 'series'>;

export const COLOR_NAMES = Object.keys(lightColors).filter(
  (name): name is ColorName => name !== 'series',
);

export const darkColors: Colors = {
  canvas: '#101010',
  sidebar: '#070708',
  card: '#1f1f1f',
  inset: '#2c2c2e',
  line: '#2e2e33',
  text: '#f3f4f6',
  secondary: '#d1d5db',
  quiet: '#9ca3af',
  action: '#e2e8f0',
  onAction: '#0f172a',
  bubble: '#34343a',
  onBubble: '#f0f0f0',
  link: '#60a5fa',
  success: '#4ade80',
  danger: '#f87171',
  dangerGround: '#450a0a',
  hover: 'rgba(255, 255, 255, 0.07)',
  skeleton: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  series,
};
