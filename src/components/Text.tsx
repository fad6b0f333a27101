import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  makeStyles,
  weights,
  type ColorName,
  type TextVariant,
  type Weight,
} from '../theme';
import { COLOR_NAMES } from '../theme/colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for columns of numbers. */
  tabular?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const variants = useVariants();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useVariants = makeStyles(theme => ({ ...theme.type }));

// Shared style objects render faster than inline ones, which matters in tables.
const useColorStyles = makeStyles(({ colors }) =>
  Object.fromEntries(COLOR_NAMES.map(name => [name, { color: colors[name] }])),
);

const styles = StyleSheet.create({
  regular: { fontWeight: weights.regular },
  medium: { fontWeight: weights.medium },
  semibold: { fontWeight: weights.semibold },
  bold: { fontWeight: weights.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
