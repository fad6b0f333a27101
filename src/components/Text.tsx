import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  makeStyles,
  useTheme,
  weights,
  type ColorName,
  type TextVariant,
  type Weight,
} from '../theme';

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
  const { colors } = useTheme();
  const variants = useVariants();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        { color: colors[color] },
        weight && { fontWeight: weights[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useVariants = makeStyles(theme => ({ ...theme.type }));

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
