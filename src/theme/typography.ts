import { Platform } from 'react-native';

// A browser would set scripts that Inter lacks in a serif.
const FONT_FAMILY =
  Platform.OS === 'web' ? 'Inter, system-ui, sans-serif' : 'Inter';

export const MONOSPACE = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export const weights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;
export type Weight = keyof typeof weights;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  fontWeight: (typeof weights)[Weight];
}

export type TextVariant =
  | 'metric'
  | 'display'
  | 'title'
  | 'body'
  | 'callout'
  | 'cardTitle'
  | 'label'
  | 'small'
  | 'caption'
  | 'tab';
export type Typography = Record<TextVariant, TypeStyle>;

export function createTypography(scale: number): Typography {
  const style = (size: number, line: number, weight: Weight): TypeStyle => ({
    fontFamily: FONT_FAMILY,
    fontSize: size * scale,
    lineHeight: line * scale,
    fontWeight: weights[weight],
  });
  return {
    metric: style(34, 42, 'bold'),
    display: style(26, 32, 'bold'),
    title: style(18, 24, 'bold'),
    body: style(16, 24, 'regular'),
    callout: style(15, 22, 'regular'),
    cardTitle: style(14, 20, 'semibold'),
    label: style(14, 20, 'regular'),
    small: style(13, 18, 'regular'),
    caption: style(12, 16, 'regular'),
    tab: style(11, 14, 'medium'),
  };
}
